import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/tokens';
import { getTileFrame } from '../../utils/gridLayout';
import { createPalette } from '../../utils/palette';
import Card from '../Card';
import TileFace from '../Tiles/TileFace';
import { PREVIEW_COLUMN_COUNT, PREVIEW_ROW_COUNT, PREVIEW_TILES } from './previewTiles';

function getMetrics({ width, height }) {
    const { gap } = SPACING;
    return {
        gap,
        cellWidth: (width + gap) / PREVIEW_COLUMN_COUNT - gap,
        cellHeight: (height + gap) / PREVIEW_ROW_COUNT - gap,
    };
}

/** Draws the components of a real panel in `theme`. */
export default function ThemePreview({ theme }) {
    const [layout, setLayout] = useState({ width: 0 });
    const palette = createPalette(theme);

    function renderTile({ tile, device }) {
        const { left, top, ...size } = getTileFrame(tile, getMetrics(layout));
        return (
            <View key={device.label} style={[styles.cell, { left, top }, size]}>
                <TileFace tile={tile} device={device} palette={palette} {...size} />
            </View>
        );
    }

    return (
        <Card
            accessible
            role="img"
            aria-label="Theme preview"
            style={[styles.preview, { backgroundColor: theme.background }]}
        >
            <View
                testID="theme-preview-grid"
                style={styles.grid}
                onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
            >
                {layout.width > 0 && PREVIEW_TILES.map(renderTile)}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    preview: { padding: 12, borderRadius: 26 },
    grid: { aspectRatio: PREVIEW_COLUMN_COUNT / PREVIEW_ROW_COUNT },
    cell: { position: 'absolute' },
});
