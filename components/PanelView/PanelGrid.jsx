import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RANGES } from '../../constants/limits';
import { SPACING } from '../../constants/tokens';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useIsKioskActive } from '../../stores/kioskStore';
import { usePanelStore } from '../../stores/panelStore';
import {
    arrangeTiles,
    fitRowHeight,
    getGridMetrics,
    getGridSize,
    getTileFrame,
} from '../../utils/gridLayout';
import { isPanelReadOnly } from '../../utils/panelState';
import LiveTile from './LiveTile';

// Used until the first layout event, so that the first paint does not wait for it.
const ESTIMATED_HEADER_HEIGHT = 78;
// Leaves room for the focus ring of the first row.
const TOP_PADDING = 4;
const SCROLL_STEP_PX = 64;

/** Mounts only the rows on and near the screen. A FlatList cannot, because tiles span rows. */
export default function PanelGrid({ palette }) {
    const { width, height, fontScale: systemFontScale } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const isMotionReduced = useReducedMotion();
    const isKioskActive = useIsKioskActive();
    const panel = usePanelStore((state) => state.panel);
    const tiles = usePanelStore((state) => state.tiles);
    const scenesById = usePanelStore((state) => state.scenesById);
    const isReadOnly = usePanelStore(isPanelReadOnly);
    const [gridTop, setGridTop] = useState(insets.top + ESTIMATED_HEADER_HEIGHT);
    const [scrollOffset, setScrollOffset] = useState(0);
    const [hasScrolled, setHasScrolled] = useState(false);

    const availableWidth = width - insets.left - insets.right - 2 * SPACING.gutter;
    const widthMetrics = useMemo(() => getGridMetrics(panel, availableWidth), [panel, availableWidth]);
    const arrangedTiles = useMemo(
        () => arrangeTiles(tiles, panel.columns, widthMetrics.columnCount),
        [tiles, panel, widthMetrics],
    );
    const paddingBottom = insets.bottom + SPACING.gutter;
    const availableHeight = height - gridTop - TOP_PADDING - paddingBottom;
    const metrics = fitRowHeight(widthMetrics, arrangedTiles, availableHeight, { canStretch: isKioskActive });
    const gridSize = getGridSize(arrangedTiles, metrics);

    const rowHeight = metrics.cellHeight + metrics.gap;
    // A grid that shrinks under the scroll offset, as in a rotation, may send no scroll event.
    const visibleOffset = Math.max(0, Math.min(scrollOffset, gridSize.height - availableHeight));
    const topRowIndex = Math.floor(visibleOffset / rowHeight);
    const bottomRowIndex = Math.floor((visibleOffset + SCROLL_STEP_PX + height - gridTop) / rowHeight);
    // The first paint mounts only the visible rows. Scrolling keeps a screen of rows ready on each side.
    const overscanRowCount = hasScrolled ? Math.ceil(height / rowHeight) : 0;
    const isNearScreen = ({ y, h }, rowMargin) =>
        y + h > topRowIndex - rowMargin && y <= bottomRowIndex + rowMargin;
    const mountedTiles = arrangedTiles.filter((tile) => isNearScreen(tile, overscanRowCount));

    function handleLayout({ nativeEvent: { layout } }) {
        // A browser reports an empty layout while another screen covers this one.
        if (layout.height > 0) setGridTop(layout.y);
    }

    function handleScroll({ nativeEvent }) {
        setHasScrolled(true);
        setScrollOffset(Math.floor(nativeEvent.contentOffset.y / SCROLL_STEP_PX) * SCROLL_STEP_PX);
    }

    return (
        <ScrollView
            testID="panelGrid"
            onLayout={handleLayout}
            onScroll={handleScroll}
            scrollEventThrottle={32}
            showsVerticalScrollIndicator={false}
            contentContainerStyle={[styles.content, { paddingBottom }]}
        >
            <View style={gridSize}>
                {mountedTiles.map((tile) => (
                    <LiveTile
                        key={tile.id}
                        tile={tile}
                        scene={scenesById[tile.sceneId]}
                        palette={palette}
                        fontScale={Math.min(RANGES.fontScale.max, panel.fontScale * systemFontScale)}
                        isReadOnly={isReadOnly}
                        isMotionReduced={isMotionReduced}
                        // Only media tiles are told, so that scrolling renders no other tile.
                        isOffScreen={tile.kind === 'media' && !isNearScreen(tile, 0)}
                        {...getTileFrame(tile, metrics)}
                    />
                ))}
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { alignItems: 'center', paddingTop: TOP_PADDING },
});
