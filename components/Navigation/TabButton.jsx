import { usePathname } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../constants/tokens';
import { navigateToTab } from '../../services/navigation';
import AppText from '../AppText';
import Touchable from '../Touchable';

/** An item of the tab bar or, with `hasLabel`, of the sidebar. */
export default function TabButton({ tab: { href, label, icon: Icon }, hasLabel = false }) {
    const isSelected = usePathname().startsWith(href);
    const selectedColor = hasLabel ? COLORS.text : COLORS.textAccent;
    const color = isSelected ? selectedColor : COLORS.textSecondary;
    return (
        <Touchable
            aria-label={label}
            aria-current={isSelected ? 'page' : undefined}
            accessibilityState={{ selected: isSelected }}
            onPress={() => navigateToTab(href)}
            style={hasLabel ? [styles.sidebarItem, isSelected && styles.sidebarItemSelected] : styles.barItem}
        >
            <Icon size={24} color={color} />
            {hasLabel && (
                <AppText
                    variant="captionStrong"
                    color={color}
                    maxFontSizeMultiplier={1.2}
                    style={styles.label}
                >
                    {label}
                </AppText>
            )}
            {!hasLabel && isSelected && <View style={styles.indicator} />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    barItem: {
        flex: 1,
        alignSelf: 'stretch',
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.capsule,
    },
    indicator: {
        position: 'absolute',
        bottom: 9,
        width: 4,
        height: 4,
        borderRadius: 2,
        backgroundColor: COLORS.textAccent,
    },
    sidebarItem: { alignItems: 'center', gap: 4, paddingVertical: 13, borderRadius: 18 },
    sidebarItemSelected: { backgroundColor: COLORS.accentSoft },
    label: { fontSize: 12 },
});
