import { StyleSheet, Text } from 'react-native';
import { COLORS, FONTS } from '../constants/tokens';

const MAX_FONT_MULTIPLIER = 2;

export default function AppText({ variant = 'body', color, style, ...textProps }) {
    return (
        <Text
            maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}
            style={[styles.base, styles[variant], color && { color }, style]}
            {...textProps}
        />
    );
}

const styles = StyleSheet.create({
    base: { color: COLORS.text, fontFamily: FONTS.regular },
    pageTitle: {
        fontFamily: FONTS.bold,
        fontSize: 34,
        lineHeight: 42,
        letterSpacing: -1.2,
        transform: [{ skewX: '-8deg' }],
    },
    title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
    heading: { fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
    label: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
    body: { fontSize: 15, lineHeight: 21 },
    caption: { color: COLORS.textSecondary, fontSize: 13, lineHeight: 18 },
    captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
    section: {
        color: COLORS.textSecondary,
        fontFamily: FONTS.semiBold,
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 1.4,
        textTransform: 'uppercase',
    },
});
