import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../constants/tokens';
import { triggerHaptic } from '../services/haptics';
import AppText from './AppText';
import Touchable from './Touchable';

export default function SegmentedControl({ label, options, value, disabled = false, onChange }) {
    function handleSelect(option) {
        triggerHaptic('selection');
        onChange(option.value);
    }

    return (
        <View role="radiogroup" aria-label={label} style={styles.track}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-checked={isSelected}
                        disabled={disabled}
                        onPress={() => handleSelect(option)}
                        style={styles.target}
                    >
                        <View style={[styles.segment, isSelected && styles.segmentSelected]}>
                            <AppText
                                variant="captionStrong"
                                color={isSelected ? COLORS.white : COLORS.textSecondary}
                                numberOfLines={1}
                            >
                                {option.label}
                            </AppText>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: {
        flexDirection: 'row',
        paddingHorizontal: 4,
        borderRadius: RADII.capsule,
        backgroundColor: COLORS.fill,
    },
    target: { flex: 1, paddingVertical: 4 },
    segment: {
        minHeight: 38,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 6,
        borderRadius: RADII.capsule,
    },
    segmentSelected: { backgroundColor: COLORS.accent },
});
