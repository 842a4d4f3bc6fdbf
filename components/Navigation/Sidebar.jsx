import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, SIDEBAR_WIDTH_PX } from '../../constants/tokens';
import { useFormFactor } from '../../hooks/useFormFactor';
import Logo from '../Logo';
import TabButton from './TabButton';
import { TABS } from './tabs';

export default function Sidebar() {
    const insets = useSafeAreaInsets();
    const { isShort } = useFormFactor();
    return (
        <View
            role="navigation"
            style={[styles.sidebar, { paddingTop: insets.top, paddingLeft: insets.left }]}
        >
            <ScrollView
                alwaysBounceVertical={false}
                showsVerticalScrollIndicator={false}
                contentContainerStyle={[styles.items, isShort && styles.itemsCentered]}
            >
                {!isShort && (
                    <View style={styles.logo}>
                        <Logo size={38} />
                    </View>
                )}
                {TABS.map((tab) => (
                    <TabButton key={tab.href} tab={tab} hasLabel />
                ))}
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    sidebar: { borderRightWidth: 1, borderRightColor: COLORS.fill, backgroundColor: COLORS.sidebar },
    items: { width: SIDEBAR_WIDTH_PX, gap: 8, padding: 8 },
    itemsCentered: { flexGrow: 1, justifyContent: 'center' },
    logo: { alignItems: 'center', paddingTop: 22, paddingBottom: 26 },
});
