import range from 'lodash/range';
import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { getAreaStyle } from '../../../utils/editor/canvasMetrics';
import { isAreaFree } from '../../../utils/gridPacking';

// A sparse grid can have 12,000 free cells.
const MAX_DRAWN_CELL_COUNT = 360;

function listFreeCells(tiles, y, columnCount) {
    const rowTiles = tiles.filter((tile) => tile.y <= y && y < tile.y + tile.h);
    return range(columnCount)
        .map((x) => ({ x, y, w: 1, h: 1 }))
        .filter((cell) => isAreaFree(rowTiles, cell));
}

function FreeCells({ tiles, metrics, color, onPress }) {
    return range(metrics.rowCount)
        .flatMap((y) => listFreeCells(tiles, y, metrics.columnCount))
        .slice(0, MAX_DRAWN_CELL_COUNT)
        .map((cell) => (
            <Pressable
                key={`${cell.x},${cell.y}`}
                testID={`free-cell-${cell.x}-${cell.y}`}
                accessible={false}
                tabIndex={-1}
                onPress={() => onPress(cell)}
                style={({ pressed, hovered }) => [
                    styles.cell,
                    getAreaStyle(cell, metrics),
                    { borderColor: color },
                    (pressed || hovered) && styles.cellActive,
                ]}
            />
        ));
}

export default memo(FreeCells);

const styles = StyleSheet.create({
    cell: { borderWidth: 1, borderStyle: 'dashed', opacity: 0.16 },
    cellActive: { opacity: 0.5 },
});
