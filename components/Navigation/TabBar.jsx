import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, GRADIENTS, MAX_WIDTHS_PX, RADII, SHADOWS } from '../../constants/tokens';
import GradientFill from '../GradientFill';
import Touchable from '../Touchable';
import TabButton from './TabButton';
import { TABS } from './tabs';

const MIN_BOTTOM_PX = 22;

export default function TabBar() {
    const insets = useSafeAreaInsets();
    const buttons = TABS.map((tab) => <TabButton key={tab.href} tab={tab} />);
    return (
        <View style={[styles.container, { bottom: Math.max(insets.bottom + 8, MIN_BOTTOM_PX) }]}>
            <View role="navigation" style={styles.bar}>
                {buttons.slice(0, 2)}
                <Touchable
                    aria-label="New panel"
                    onPress={() => router.navigate('/panels/new')}
                    style={styles.createButton}
                >
                    <GradientFill colors={GRADIENTS.hero} isDiagonal />
                    <Plus size={28} color={COLORS.white} />
                </Touchable>
                {buttons.slice(2)}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: {
        position: 'absolute',
        left: '8%',
        right: '8%',
        alignItems: 'center',
        pointerEvents: 'box-none',
    },
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        width: '100%',
        maxWidth: MAX_WIDTHS_PX.form,
        height: 62,
        paddingHorizontal: 6,
        borderRadius: RADII.capsule,
        borderWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.dialog,
        boxShadow: SHADOWS.floating,
    },
    createButton: {
        width: 72,
        height: 72,
        marginHorizontal: 4,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.capsule,
        boxShadow: SHADOWS.glow,
    },
});
