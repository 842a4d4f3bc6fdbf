import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/tokens';
import { createPalette, getTileColors } from '../../utils/palette';
import GradientFill from '../GradientFill';

const TILE_RADIUS_PX = 9;
const ROWS = [
    [
        { tone: 'on', flex: 3 },
        { tone: 'off', flex: 2 },
    ],
    [
        { tone: 'off', flex: 1 },
        { tone: 'alert', flex: 1 },
        { tone: 'off', flex: 1 },
    ],
];

function SwatchTile({ colors: { fill, gradient, border, disc, text }, flex }) {
    return (
        <View style={[styles.tile, { flex, backgroundColor: fill, borderColor: border }]}>
            {gradient && <GradientFill colors={gradient} isDiagonal borderRadius={TILE_RADIUS_PX - 1} />}
            <View style={[styles.disc, { backgroundColor: disc }]} />
            <View style={[styles.textLine, { backgroundColor: text }]} />
        </View>
    );
}

/** Abstract tiles in all five colors of `theme`. It fills its parent. */
export default function ThemeSwatch({ theme }) {
    const palette = createPalette(theme);
    return (
        <View style={[styles.swatch, { backgroundColor: theme.background }]}>
            {ROWS.map((tiles, rowIndex) => (
                <View key={rowIndex} style={styles.row}>
                    {tiles.map(({ tone, flex }, index) => (
                        <SwatchTile key={index} colors={getTileColors(palette, tone)} flex={flex} />
                    ))}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    swatch: { position: 'absolute', inset: 0, gap: 5, padding: 9 },
    row: { flex: 1, flexDirection: 'row', gap: 5 },
    tile: { justifyContent: 'space-between', padding: 7, borderRadius: TILE_RADIUS_PX, borderWidth: 1 },
    disc: { alignSelf: 'flex-start', height: '48%', aspectRatio: 1, borderRadius: RADII.capsule },
    textLine: { width: '64%', height: 3, borderRadius: RADII.capsule, opacity: 0.85 },
});
