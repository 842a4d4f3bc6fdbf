import { getRowCount, isAreaFree, packTiles, sortByPosition } from './gridPacking';

const MIN_CELL_SIZE = 60;
const MIN_CELL_SCALE = 0.7;
const MAX_CELL_SCALE = 1.5;
const MIN_ROW_SCALE = 0.8;
const MAX_ROW_SCALE = 1.4;

/**
 * Cells flex around `tileSizePx` to fill `availableWidth`. If `columns` do not fit at the smallest scale, the
 * grid reflows anyway, so it takes the column count whose cells are closest below `tileSizePx`.
 */
export function getGridMetrics({ columns, tileSizePx, spacerPx: gap }, availableWidth) {
    const minCellWidth = Math.max(MIN_CELL_SIZE, tileSizePx * MIN_CELL_SCALE);
    const maxColumnCount = Math.floor((availableWidth + gap) / (minCellWidth + gap));
    const reflowColumnCount = Math.min(
        maxColumnCount,
        Math.ceil((availableWidth + gap) / (tileSizePx + gap)),
    );
    const columnCount = columns <= maxColumnCount ? columns : Math.max(1, reflowColumnCount);
    const fillingWidth = (availableWidth + gap) / columnCount - gap;
    const cellWidth = Math.min(fillingWidth, tileSizePx * MAX_CELL_SCALE);
    return { columnCount, cellWidth, cellHeight: Math.round(Math.min(cellWidth, tileSizePx)), gap };
}

/**
 * Shortens the rows of a grid that is slightly taller than `availableHeight`, so that a wall panel does
 * not scroll. With `canStretch`, also lengthens the rows of one that is slightly shorter.
 */
export function fitRowHeight(metrics, tiles, availableHeight, { canStretch = false } = {}) {
    const { cellHeight, gap } = metrics;
    const fittingHeight = Math.floor((availableHeight + gap) / getRowCount(tiles) - gap);
    const minHeight = Math.max(MIN_CELL_SIZE, cellHeight * MIN_ROW_SCALE);
    const maxHeight = canStretch ? cellHeight * MAX_ROW_SCALE : cellHeight;
    const canFit = fittingHeight >= minHeight && fittingHeight <= maxHeight;
    return canFit ? { ...metrics, cellHeight: fittingHeight } : metrics;
}

/** Edges are rounded, rather than widths, so that every gap is the same whole number of pixels. */
export function getTileFrame({ x, y, w, h }, { cellWidth, cellHeight, gap }) {
    const left = Math.round(x * (cellWidth + gap));
    const top = Math.round(y * (cellHeight + gap));
    return {
        left,
        top,
        width: Math.round((x + w) * (cellWidth + gap)) - gap - left,
        height: Math.round((y + h) * (cellHeight + gap)) - gap - top,
    };
}

export function getGridSize(tiles, metrics) {
    const { width, height } = getTileFrame(
        { x: 0, y: 0, w: metrics.columnCount, h: getRowCount(tiles) },
        metrics,
    );
    return { width, height: Math.max(0, height) };
}

/** A tile that wraps leaves a gap, which the tile to its left or else the one above it takes. */
function fillGaps(packedTiles, columnCount) {
    const tiles = packedTiles.map((tile) => ({ ...tile }));
    const lastTile = tiles.at(-1);
    const isGap = (area) => area.x < columnCount && isAreaFree(tiles, area);
    const isBeforeLastTile = ({ x, y }) => (y - lastTile.y || x - lastTile.x) < 0;
    for (const tile of tiles.slice(0, -1)) {
        while (isGap({ ...tile, x: tile.x + tile.w, w: 1 })) tile.w += 1;
    }
    for (const tile of tiles) {
        const areaBelow = { ...tile, y: tile.y + tile.h, h: 1 };
        if (isBeforeLastTile(areaBelow) && isGap(areaBelow)) tile.h += 1;
    }
    return tiles;
}

/**
 * Returns the tiles to draw in reading order, reflowed if `columnCount` is below the panel's own.
 * Spacers are omitted: they draw nothing, and in a reflowed grid they would be arbitrary gaps.
 */
export function arrangeTiles(tiles, panelColumnCount, columnCount) {
    const orderedTiles = sortByPosition(tiles.filter((tile) => tile.kind !== 'spacer'));
    return columnCount < panelColumnCount
        ? fillGaps(packTiles(orderedTiles, columnCount), columnCount)
        : orderedTiles;
}
