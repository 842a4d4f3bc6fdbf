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

// The header and the grid's padding. Measuring them would delay the first paint by a layout pass.
const RESERVED_HEIGHT = 102;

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
    const [topRowIndex, setTopRowIndex] = useState(0);

    const availableWidth = width - insets.left - insets.right - 2 * SPACING.gutter;
    const widthMetrics = useMemo(() => getGridMetrics(panel, availableWidth), [panel, availableWidth]);
    const arrangedTiles = useMemo(
        () => arrangeTiles(tiles, panel.columns, widthMetrics.columnCount),
        [tiles, panel, widthMetrics],
    );
    const metrics = fitRowHeight(
        widthMetrics,
        arrangedTiles,
        height - insets.top - insets.bottom - RESERVED_HEIGHT,
        { canStretch: isKioskActive },
    );

    const rowHeight = metrics.cellHeight + metrics.gap;
    const screenRowCount = Math.ceil(height / rowHeight);
    // The first paint mounts as little as it can. Scrolling keeps a screen of rows ready on each side.
    const overscanRowCount = topRowIndex === 0 ? 0 : screenRowCount;
    const isNearScreen = ({ y, h }, rowMargin) =>
        y + h > topRowIndex - rowMargin && y <= topRowIndex + screenRowCount + rowMargin;
    const mountedTiles = arrangedTiles.filter((tile) => isNearScreen(tile, overscanRowCount));

    function handleScroll({ nativeEvent }) {
        setTopRowIndex(Math.max(0, Math.floor(nativeEvent.contentOffset.y / rowHeight)));
    }

    return (
        <ScrollView
            testID="panelGrid"
            onScroll={handleScroll}
            scrollEventThrottle={32}
            showsVerticalScrollIndicator={false}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.gutter }]}
        >
            <View style={getGridSize(arrangedTiles, metrics)}>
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
    // The top padding leaves room for the focus ring of the first row.
    content: { alignItems: 'center', paddingTop: 4 },
});
