import { StyleSheet } from 'react-native';
import { COLORS, RADII, TOUCH_TARGET_PX } from '../constants/tokens';
import { triggerHaptic } from '../services/haptics';
import AppText from './AppText';
import Touchable from './Touchable';

/** A checkbox by default. Pass `role="radio"` where only one chip can be selected. */
export default function Chip({ label, icon: Icon, isSelected = false, onPress, style, ...touchableProps }) {
    function handlePress() {
        triggerHaptic('selection');
        onPress();
    }

    return (
        <Touchable
            role="checkbox"
            aria-checked={isSelected}
            onPress={handlePress}
            style={[styles.chip, isSelected && styles.chipSelected, style]}
            {...touchableProps}
        >
            {Icon && <Icon size={16} color={COLORS.text} />}
            <AppText variant="captionStrong" numberOfLines={1} style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        maxWidth: '100%',
        minHeight: TOUCH_TARGET_PX,
        paddingHorizontal: 16,
        borderRadius: RADII.capsule,
        borderWidth: 1,
        borderColor: COLORS.transparent,
        backgroundColor: COLORS.fill,
    },
    chipSelected: { borderColor: COLORS.accent, backgroundColor: COLORS.accentSoft },
    label: { flexShrink: 1 },
});
