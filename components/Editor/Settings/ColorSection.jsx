import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPECTRUM_GRADIENT, TILE_SWATCHES } from '../../../constants/swatches';
import { COLORS, RADII } from '../../../constants/tokens';
import ColorPickerSheet from '../../ColorPicker/ColorPickerSheet';
import Section from '../../Section';
import Touchable from '../../Touchable';

function Swatch({ label, isSelected, onPress, children }) {
    return (
        <Touchable
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.swatch, isSelected && styles.swatchSelected]}
        >
            {children}
        </Touchable>
    );
}

/** `color` is the tile's override, or null for `themeColor`. */
export default function ColorSection({ color, themeColor, onChange }) {
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const swatches = [{ name: 'Theme color', color: null }, ...TILE_SWATCHES];
    const isCustom = !swatches.some((swatch) => swatch.color === color);

    return (
        <Section title="Color">
            <View role="radiogroup" aria-label="Color" style={styles.swatches}>
                {swatches.map((swatch) => (
                    <Swatch
                        key={swatch.name}
                        label={swatch.name}
                        isSelected={swatch.color === color}
                        onPress={() => onChange(swatch.color)}
                    >
                        <View style={[styles.disc, { backgroundColor: swatch.color ?? themeColor }]} />
                    </Swatch>
                ))}
                <Swatch label="Custom color" isSelected={isCustom} onPress={() => setIsPickerOpen(true)}>
                    <LinearGradient
                        colors={SPECTRUM_GRADIENT}
                        start={[0, 0]}
                        end={[1, 1]}
                        style={styles.disc}
                    >
                        {isCustom && <View style={[styles.disc, { backgroundColor: color }]} />}
                    </LinearGradient>
                </Swatch>
            </View>
            {isPickerOpen && (
                <ColorPickerSheet
                    title="Tile color"
                    color={color ?? themeColor}
                    onChange={onChange}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </Section>
    );
}

const styles = StyleSheet.create({
    swatches: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -4 },
    swatch: {
        flex: 1,
        maxWidth: 54,
        aspectRatio: 1,
        padding: 3,
        borderRadius: RADII.capsule,
        borderWidth: 2,
        borderColor: COLORS.transparent,
    },
    swatchSelected: { borderColor: COLORS.white },
    disc: { flex: 1, padding: 6, borderRadius: RADII.capsule },
});
