import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { COLORS, FONTS, RADII, TOUCH_TARGET_PX } from '../../constants/tokens';
import { useFormFactor } from '../../hooks/useFormFactor';
import { parseHexColor } from '../../utils/hexColor';
import ColorPickerPanel from '../ColorPicker/ColorPickerPanel';
import ColorSliders from '../ColorPicker/ColorSliders';
import ErrorText from '../ErrorText';
import ListRow from '../ListRow';
import Sheet from '../Sheet';
import Touchable from '../Touchable';

/** A hex field and a swatch that opens the color picker. `color` is valid even while the text is not. */
export default function ColorRow({ control, name, label, color }) {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name });
    const [isFocused, setIsFocused] = useState(false);
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    // A dialog would cover the live preview, so a wide screen expands the row instead.
    const isExpanded = useFormFactor().isWide && isPickerOpen;

    function handleBlur() {
        setIsFocused(false);
        onChange(parseHexColor(value) ?? value);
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
                aria-expanded={isPickerOpen}
                onPress={() => setIsPickerOpen(!isPickerOpen)}
                style={styles.swatchTarget}
            >
                <View style={[styles.swatch, { backgroundColor: color }]} />
            </Touchable>
        </View>
    );

    return (
        <View style={(error || isExpanded) && styles.rowExpanded}>
            <ListRow title={label} trailing={controls} style={styles.row} />
            <ErrorText>{error?.message}</ErrorText>
            {isExpanded && <ColorSliders color={color} onChange={onChange} />}
            {isPickerOpen && !isExpanded && (
                <Sheet title={label} revealsScreen onClose={() => setIsPickerOpen(false)}>
                    <ColorPickerPanel color={color} onChange={onChange} />
                </Sheet>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { paddingVertical: 4 },
    rowExpanded: { paddingBottom: 14 },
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
