import { LinearGradient } from 'expo-linear-gradient';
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
        <View style={[styles.container, { paddingBottom: Math.max(insets.bottom + 8, MIN_BOTTOM_PX) }]}>
            <LinearGradient colors={GRADIENTS.pageFade} style={styles.scrim} />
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
        left: 0,
        right: 0,
        bottom: 0,
        paddingTop: 24,
        alignItems: 'center',
        pointerEvents: 'box-none',
    },
    scrim: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        width: '84%',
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
