import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, TOUCH_TARGET_PX } from '../constants/tokens';
import { getTintStyle } from '../utils/tint';
import AppText from './AppText';
import Button from './Button';

export default function Banner({
    tone = 'warning',
    color = TONE_COLORS[tone],
    icon: Icon,
    message,
    action,
    style,
}) {
    return (
        <View role="status" aria-live="polite" style={[styles.banner, getTintStyle(color), style]}>
            {Icon && <Icon size={16} color={color} />}
            <AppText
                variant="captionStrong"
                color={color}
                style={[styles.message, !action && styles.messagePadded]}
            >
                {message}
            </AppText>
            {action && <Button variant="plain" size="small" color={color} {...action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingLeft: 14,
        borderRadius: TOUCH_TARGET_PX / 2,
    },
    message: { flex: 1, paddingVertical: 11 },
    messagePadded: { paddingRight: 14 },
});
