import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../constants/tokens';

/** The indicator of a selectable row. The row carries the role and the state. */
export default function CheckMark({ isChecked }) {
    return (
        <View aria-hidden style={[styles.ring, isChecked && styles.ringChecked]}>
            {isChecked && <Check size={14} strokeWidth={3} color={COLORS.white} />}
        </View>
    );
}

const styles = StyleSheet.create({
    ring: {
        width: 24,
        height: 24,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.capsule,
        borderWidth: 1.5,
        borderColor: COLORS.borderStrong,
    },
    ringChecked: { borderColor: COLORS.accent, backgroundColor: COLORS.accent },
});
