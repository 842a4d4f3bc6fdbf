import Palette from 'lucide-react-native/icons/palette';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, GRADIENTS, RADII } from '../../constants/tokens';
import { convertHexToHubColor } from '../../utils/color';
import { getLightColor } from '../../utils/tiles/descriptors';
import { findCommandSpec } from '../../utils/tiles/deviceStates';
import { listLightSwatches } from '../../utils/tiles/lightSwatches';
import ColorPickerSheet from '../ColorPicker/ColorPickerSheet';
import GradientFill from '../GradientFill';
import Touchable from '../Touchable';

export default function ColorSwatches({ tile, values, onCommand }) {
    const [pickerColor, setPickerColor] = useState(null);
    const swatches = listLightSwatches(tile, values);
    if (swatches.length === 0) return null;

    function handlePickerChange(color) {
        setPickerColor(color);
        onCommand('setColor', [convertHexToHubColor(color)], { isDebounced: true });
    }

    return (
        <View style={styles.row}>
            {swatches.map(({ name, color, command, argument, isSelected }) => (
                <Touchable
                    key={name}
                    role="radio"
                    aria-label={name}
                    aria-checked={isSelected}
                    onPress={() => onCommand(command, [argument])}
                    style={[styles.ring, isSelected && styles.ringSelected]}
                >
                    <View style={[styles.swatch, { backgroundColor: color }]} />
                </Touchable>
            ))}
            {findCommandSpec(tile, 'setColor') && (
                <Touchable
                    aria-label="More colors"
                    onPress={() => setPickerColor(getLightColor(values))}
                    style={styles.ring}
                >
                    <View style={styles.swatch}>
                        <GradientFill colors={GRADIENTS.hero} />
                        <View>
                            <Palette size={20} color={COLORS.white} />
                        </View>
                    </View>
                </Touchable>
            )}
            {pickerColor && (
                <ColorPickerSheet
                    title="Light color"
                    color={pickerColor}
                    onChange={handlePickerChange}
                    onClose={() => setPickerColor(null)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -4 },
    ring: {
        flex: 1,
        maxWidth: 54,
        aspectRatio: 1,
        padding: 2,
        borderWidth: 2,
        borderColor: COLORS.transparent,
        borderRadius: RADII.capsule,
    },
    ringSelected: { borderColor: COLORS.white },
    swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.capsule },
});
