import { StyleSheet, View } from 'react-native';
import { RADII, TONE_COLORS } from '../constants/tokens';
import { getTintStyle } from '../utils/tint';
import AppText from './AppText';

export default function StatusChip({
    tone = 'neutral',
    color = TONE_COLORS[tone],
    icon: Icon,
    label,
    numberOfLines,
    style,
}) {
    return (
        <View style={[styles.chip, getTintStyle(color), style]}>
            {Icon && <Icon size={14} color={color} />}
            <AppText variant="captionStrong" color={color} numberOfLines={numberOfLines} style={styles.label}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        maxWidth: '100%',
        paddingVertical: 5,
        paddingHorizontal: 11,
        borderRadius: RADII.capsule,
    },
    label: { flexShrink: 1 },
});
