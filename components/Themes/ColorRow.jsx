import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { COLORS, FONTS, RADII, TOUCH_TARGET_PX } from '../../constants/tokens';
import ColorPickerSheet from '../ColorPicker/ColorPickerSheet';
import ErrorText from '../ErrorText';
import ListRow from '../ListRow';
import Touchable from '../Touchable';

/** A hex field and a swatch that opens the color picker. `color` is valid even while the text is not. */
export default function ColorRow({ control, name, label, color }) {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name });
    const [isFocused, setIsFocused] = useState(false);
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    function handleBlur() {
        setIsFocused(false);
        onBlur();
    }

    const controls = (
        <View style={styles.controls}>
            <TextInput
                ref={ref}
                aria-label={`${label} hex code`}
                value={value}
                autoCapitalize="characters"
                autoCorrect={false}
                enterKeyHint="done"
                keyboardAppearance="dark"
                maxFontSizeMultiplier={1.2}
                selectTextOnFocus
                onChangeText={onChange}
                onFocus={() => setIsFocused(true)}
                onBlur={handleBlur}
                style={[styles.input, isFocused && styles.inputFocused, error && styles.inputInvalid]}
            />
            <Touchable
                aria-label={`Pick ${label.toLowerCase()} color`}
                onPress={() => setIsPickerOpen(true)}
                style={styles.swatchTarget}
            >
                <View style={[styles.swatch, { backgroundColor: color }]} />
            </Touchable>
        </View>
    );

    return (
        <View style={error && styles.rowInvalid}>
            <ListRow title={label} trailing={controls} style={styles.row} />
            <ErrorText>{error?.message}</ErrorText>
            {isPickerOpen && (
                <ColorPickerSheet
                    title={label}
                    color={color}
                    onChange={onChange}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { paddingVertical: 4 },
    rowInvalid: { paddingBottom: 10 },
    controls: { flexDirection: 'row', marginRight: -6 },
    input: {
        width: 104,
        paddingHorizontal: 10,
        borderRadius: RADII.control,
        borderWidth: 1,
        borderColor: COLORS.transparent,
        color: COLORS.textSecondary,
        fontFamily: FONTS.regular,
        fontSize: 14,
        textAlign: 'right',
    },
    inputFocused: { borderColor: COLORS.accent, color: COLORS.text },
    inputInvalid: { borderColor: COLORS.error },
    swatchTarget: {
        width: TOUCH_TARGET_PX,
        height: TOUCH_TARGET_PX,
        padding: 6,
        borderRadius: RADII.capsule,
    },
    swatch: { flex: 1, borderRadius: RADII.capsule, borderWidth: 1, borderColor: COLORS.borderStrong },
});
