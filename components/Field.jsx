import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { COLORS, FONTS, RADII } from '../constants/tokens';
import AppText from './AppText';
import ErrorText from './ErrorText';

const HEIGHTS_PX = { small: 46, medium: 54, large: 60 };

export default function Field({
    label,
    isLabelHidden = false,
    icon: Icon,
    size = 'medium',
    error,
    hint,
    trailing,
    style,
    onFocus,
    onBlur,
    ...inputProps
}) {
    const [isFocused, setIsFocused] = useState(false);

    function handleFocus(event) {
        setIsFocused(true);
        onFocus?.(event);
    }

    function handleBlur(event) {
        setIsFocused(false);
        onBlur?.(event);
    }

    return (
        <View style={[styles.field, style]}>
            {!isLabelHidden && (
                <AppText variant="section" aria-hidden>
                    {label}
                </AppText>
            )}
            <View
                style={[
                    styles.box,
                    { minHeight: HEIGHTS_PX[size] },
                    isFocused && styles.boxFocused,
                    error && styles.boxInvalid,
                ]}
            >
                {Icon && <Icon size={20} color={COLORS.textSecondary} />}
                <TextInput
                    aria-label={label}
                    aria-invalid={Boolean(error)}
                    keyboardAppearance="dark"
                    placeholderTextColor={COLORS.textSecondary}
                    selectionColor={COLORS.accent}
                    onFocus={handleFocus}
                    onBlur={handleBlur}
                    style={[styles.input, !trailing && styles.inputPadded]}
                    {...inputProps}
                />
                {trailing}
            </View>
            <ErrorText>{error}</ErrorText>
            {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 10 },
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingLeft: 18,
        borderRadius: RADII.capsule,
        borderWidth: 1,
        borderColor: COLORS.fillStrong,
        backgroundColor: COLORS.card,
    },
    boxFocused: { borderColor: COLORS.accent },
    boxInvalid: { borderColor: COLORS.error },
    input: {
        flex: 1,
        minWidth: 0,
        alignSelf: 'stretch',
        color: COLORS.text,
        fontFamily: FONTS.regular,
        fontSize: 16,
    },
    inputPadded: { paddingRight: 18 },
});
