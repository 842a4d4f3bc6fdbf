import { StyleSheet, View } from 'react-native';
import { COLORS, MAX_WIDTHS_PX, SPACING } from '../constants/tokens';
import { useFormFactor } from '../hooks/useFormFactor';
import AppText from './AppText';
import IconDisc from './IconDisc';

/** A centered message that fills its parent. `children` are its actions. */
export default function EmptyState({
    icon: Icon,
    illustration,
    title,
    message,
    color,
    secondaryColor = COLORS.textSecondary,
    iconColor = COLORS.textAccent,
    children,
}) {
    // On a phone in landscape, a picture would push the actions off the screen.
    const showsPicture = !useFormFactor().isShort || !children;
    return (
        <View style={styles.container}>
            {showsPicture && illustration}
            {showsPicture && Icon && (
                <IconDisc size={88} backgroundColor={COLORS.accentFaint}>
                    <Icon size={36} color={iconColor} />
                </IconDisc>
            )}
            <View style={styles.textBlock}>
                <AppText role="heading" aria-level={2} variant="title" color={color} style={styles.text}>
                    {title}
                </AppText>
                {message && (
                    <AppText color={secondaryColor} style={styles.text}>
                        {message}
                    </AppText>
                )}
            </View>
            {children && <View style={styles.actions}>{children}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 24,
        padding: SPACING.gutter,
    },
    textBlock: { gap: 10, width: '100%', maxWidth: MAX_WIDTHS_PX.dialog },
    text: { textAlign: 'center' },
    actions: { gap: 6 },
});
