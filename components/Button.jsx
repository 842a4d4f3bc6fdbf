import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { COLORS, GRADIENTS, RADII, TOUCH_TARGET_PX } from '../constants/tokens';
import AppText from './AppText';
import GradientFill from './GradientFill';
import Touchable from './Touchable';

const LABEL_COLORS = {
    primary: COLORS.white,
    secondary: COLORS.text,
    destructive: COLORS.error,
    plain: COLORS.textAccent,
};

export default function Button({
    label,
    icon: Icon,
    variant = 'primary',
    size = 'medium',
    color = LABEL_COLORS[variant],
    isLoading = false,
    onPress,
    style,
    ...touchableProps
}) {
    return (
        <Touchable
            aria-label={label}
            aria-busy={isLoading}
            onPress={() => isLoading || onPress()}
            style={[styles.button, styles[size], styles[variant], style]}
            {...touchableProps}
        >
            {variant === 'primary' && <GradientFill colors={GRADIENTS.button} />}
            <View style={[styles.content, isLoading && styles.contentHidden]}>
                {Icon && <Icon size={18} color={color} />}
                <AppText
                    variant="label"
                    color={color}
                    style={[styles.label, size === 'small' && styles.labelSmall]}
                >
                    {label}
                </AppText>
            </View>
            {isLoading && <ActivityIndicator aria-hidden color={color} style={StyleSheet.absoluteFill} />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { borderRadius: RADII.capsule, justifyContent: 'center', paddingVertical: 8 },
    small: { minHeight: TOUCH_TARGET_PX, paddingHorizontal: 18 },
    medium: { minHeight: 52, paddingHorizontal: 22 },
    large: { minHeight: 60, paddingHorizontal: 24 },
    secondary: { backgroundColor: COLORS.fill },
    destructive: { backgroundColor: COLORS.errorSoft },
    content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
    contentHidden: { opacity: 0 },
    label: { flexShrink: 1, fontSize: 16, textAlign: 'center' },
    labelSmall: { fontSize: 14 },
});
