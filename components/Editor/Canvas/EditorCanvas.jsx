import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, DURATIONS_MS, RADII, SHADOWS, SPACING } from '../../../constants/tokens';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { getCanvasMetrics } from '../../../utils/editor/canvasMetrics';
import { getRowCount } from '../../../utils/gridPacking';
import IconButton from '../../IconButton';
import ScrollableGrid from './ScrollableGrid';

const SPARE_ROW_COUNT = 2;

/** Snapshots list tiles by position. Reordering their views is slow, and cancels a drag in a browser. */
function useStableOrder(tiles) {
    const [tileIds, setTileIds] = useState([]);
    const knownTileIds = union(
        tileIds,
        tiles.map(({ id }) => id),
    );
    if (knownTileIds.length > tileIds.length) setTileIds(knownTileIds);
    return useMemo(() => sortBy(tiles, ({ id }) => tileIds.indexOf(id)), [tiles, tileIds]);
}

export default function EditorCanvas({ draft, palette, bottomPadding, selectedTileId, handlers }) {
    const tiles = useStableOrder(draft.tiles);
    const [viewport, setViewport] = useState({ width: 0, height: 0 });
    const [isZoomedOut, setIsZoomedOut] = useState(false);
    const transitionMs = useReducedMotion() ? 0 : DURATIONS_MS.medium;
    const { columns, tileSizePx, spacerPx, fontScale } = draft.panel;
    const availableWidth = viewport.width - 2 * SPACING.gutter;

    const appearance = useMemo(() => {
        const metrics = getCanvasMetrics({ columns, tileSizePx, spacerPx }, availableWidth, isZoomedOut);
        return { metrics, palette, fontScale, transitionMs };
    }, [columns, tileSizePx, spacerPx, availableWidth, isZoomedOut, palette, fontScale, transitionMs]);
    const { cellHeight, gap, canZoom } = appearance.metrics;
    const visibleRowCount = Math.floor((viewport.height - bottomPadding) / (cellHeight + gap));

    return (
        <View
            testID="editor-viewport"
            style={styles.viewport}
            onLayout={(event) => setViewport(event.nativeEvent.layout)}
        >
            {viewport.width > 0 && (
                <ScrollableGrid
                    tiles={tiles}
                    rowCount={Math.max(getRowCount(tiles) + SPARE_ROW_COUNT, visibleRowCount)}
                    viewport={viewport}
                    bottomPadding={bottomPadding}
                    appearance={appearance}
                    selectedTileId={selectedTileId}
                    handlers={handlers}
                />
            )}
            {viewport.width > 0 && canZoom && (
                <View style={[styles.zoom, { bottom: bottomPadding }]}>
                    <IconButton
                        icon={isZoomedOut ? ZoomIn : ZoomOut}
                        label={isZoomedOut ? 'Zoom in' : 'Show all columns'}
                        backgroundColor={COLORS.dialog}
                        onPress={() => setIsZoomedOut(!isZoomedOut)}
                    />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    viewport: { flex: 1 },
    zoom: {
        position: 'absolute',
        right: SPACING.gutter,
        borderRadius: RADII.capsule,
        boxShadow: SHADOWS.floating,
    },
});
