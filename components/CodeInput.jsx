import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';
import { COLORS, FONTS } from '../constants/tokens';
import ErrorText from './ErrorText';

const PIN_INPUT_PROPS = { autoComplete: 'off', textContentType: 'none' };

/** One box per digit. `ref` exposes `clear()` and `focus()`. */
export default function CodeInput({
    label,
    length = 6,
    isSecure = false,
    error,
    disabled = false,
    onChangeText,
    onFilled,
    onSubmitEditing,
    ref,
}) {
    const otpRef = useRef(null);
    useImperativeHandle(
        ref,
        () => ({ clear: () => otpRef.current?.clear(), focus: () => otpRef.current?.focus() }),
        [],
    );

    return (
        <View style={styles.field}>
            <OtpInput
                ref={otpRef}
                type="numeric"
                numberOfDigits={length}
                secureTextEntry={isSecure}
                disabled={disabled}
                hideStick
                focusColor={COLORS.accent}
                onTextChange={onChangeText}
                onFilled={onFilled}
                textProps={{ maxFontSizeMultiplier: 1.4 }}
                textInputProps={{
                    'aria-label': label,
                    keyboardAppearance: 'dark',
                    onSubmitEditing,
                    // The library would truncate and reject a pasted "123 456".
                    maxLength: undefined,
                    onChangeText: (text) => otpRef.current.setValue(text.replace(/\D/g, '')),
                    ...(isSecure && PIN_INPUT_PROPS),
                }}
                theme={{
                    containerStyle: styles.boxes,
                    pinCodeContainerStyle: styles.box,
                    disabledPinCodeContainerStyle: styles.boxDisabled,
                    pinCodeTextStyle: [styles.digit, isSecure && styles.bullet],
                }}
            />
            <ErrorText isCentered>{error}</ErrorText>
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 14 },
    boxes: { justifyContent: 'center', gap: 8 },
    box: {
        flex: 1,
        width: 'auto',
        maxWidth: 64,
        height: 62,
        borderRadius: 18,
        borderColor: COLORS.fillStrong,
        backgroundColor: COLORS.card,
    },
    boxDisabled: { opacity: 0.45 },
    digit: { color: COLORS.text, fontFamily: FONTS.semiBold, fontSize: 26 },
    bullet: { fontSize: 44 },
});
