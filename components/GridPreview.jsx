import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../constants/tokens';
import { arrangeTiles, getGridMetrics, getGridSize, getTileFrame } from '../utils/gridLayout';
import { getRowCount } from '../utils/gridPacking';
import { createPalette } from '../utils/palette';
import Card from './Card';
import TileFace from './Tiles/TileFace';

export const PREVIEW_ASPECT_RATIO = 1.5;

/**
 * A picture of a panel, drawn with real tiles. They are laid out for a screen of `layoutWidth`, scaled to
 * the card's width, and centered or cropped to whole rows. A tile of kind 'empty' draws an outline.
 */
export default function GridPreview({ label, panel, layoutWidth, theme, devicesById, scenesById }) {
    const [cardWidth, setCardWidth] = useState(0);
    const palette = createPalette(theme);
    const metrics = getGridMetrics(panel, layoutWidth);
    const { width } = getGridSize([], metrics);
    const height = width / PREVIEW_ASPECT_RATIO;
    const rowCount = Math.round((height + metrics.gap) / (metrics.cellHeight + metrics.gap));
    const cellHeight = (height + metrics.gap) / rowCount - metrics.gap;
    const tiles = arrangeTiles(panel.tiles, panel.columns, metrics.columnCount).filter(
        ({ y }) => y < rowCount,
    );
    const topMargin = (Math.max(0, rowCount - getRowCount(tiles)) * (cellHeight + metrics.gap)) / 2;

    function renderTile(uncroppedTile, index) {
        const tile = { ...uncroppedTile, h: Math.min(uncroppedTile.h, rowCount - uncroppedTile.y) };
        const { left, top, ...size } = getTileFrame(tile, { ...metrics, cellHeight });
        const isEmpty = tile.kind === 'empty';
        return (
            <View
                key={index}
                style={[
                    styles.cell,
                    { left, top: top + topMargin, borderColor: palette.border },
                    size,
                    isEmpty && styles.cellEmpty,
                ]}
            >
                {!isEmpty && (
                    <TileFace
                        tile={tile}
                        device={devicesById?.[tile.deviceId]}
                        scene={scenesById?.[tile.sceneId]}
                        palette={palette}
                        {...size}
                    />
                )}
            </View>
        );
    }

    return (
        <Card
            accessible
            role="img"
            aria-label={label}
            style={[styles.card, { backgroundColor: theme.background }]}
        >
            <View
                style={styles.viewport}
                onLayout={({ nativeEvent }) => setCardWidth(nativeEvent.layout.width)}
            >
                <View style={[styles.grid, { width, height, transform: [{ scale: cardWidth / width }] }]}>
                    {tiles.map(renderTile)}
                </View>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: 12, borderRadius: 26 },
    viewport: { aspectRatio: PREVIEW_ASPECT_RATIO, overflow: 'hidden' },
    grid: { position: 'absolute', transformOrigin: 'top left' },
    cell: { position: 'absolute' },
    cellEmpty: { borderWidth: 2, borderStyle: 'dashed', borderRadius: RADII.card },
});
