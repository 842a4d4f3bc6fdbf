import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../constants/tokens';
import { parseHexColor } from '../../utils/hexColor';
import Field from '../Field';
import ColorSliders from './ColorSliders';

/**
 * Picks a color by touch or by hex code, starting from `color`.
 * `onChange` receives `#RRGGBB` when a drag ends and whenever the typed text is a valid color.
 */
export default function ColorPickerPanel({ color: initialColor, onChange }) {
    const [color, setColor] = useState(initialColor);
    const [text, setText] = useState(initialColor);
    const [hasError, setHasError] = useState(false);

    function handleChangeText(nextText) {
        setText(nextText);
        setHasError(false);
        const nextColor = parseHexColor(nextText);
        if (!nextColor) return;
        setColor(nextColor);
        onChange(nextColor);
    }

    function handleBlur() {
        if (parseHexColor(text)) setText(color);
        else setHasError(true);
    }

    return (
        <View style={styles.picker}>
            <ColorSliders color={color} onChange={handleChangeText} />
            <View style={styles.entry}>
                <View style={[styles.preview, { backgroundColor: color }]} />
                <Field
                    label="Hex color"
                    isLabelHidden
                    value={text}
                    error={hasError ? 'Enter a color like #7B3FD0 or #ABC.' : undefined}
                    autoCapitalize="characters"
                    autoCorrect={false}
                    returnKeyType="done"
                    selectTextOnFocus
                    onChangeText={handleChangeText}
                    onBlur={handleBlur}
                    style={styles.field}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    picker: { gap: 16 },
    entry: { flexDirection: 'row', gap: 12 },
    preview: {
        width: 54,
        height: 54,
        borderRadius: RADII.capsule,
        borderWidth: 1,
        borderColor: COLORS.borderStrong,
    },
    field: { flex: 1 },
});
