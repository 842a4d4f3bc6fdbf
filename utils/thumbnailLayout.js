import { getRowCount } from './gridPacking';

export const THUMBNAIL_SIZE = { width: 156, height: 104 };

const PADDING = 7;
const GAP_RATIO = 0.14;
const MAX_GAP = 4;
const MIN_VISIBLE_ROW_COUNT = 5;
// Bounds of cell height over cell width.
const MIN_CELL_ASPECT = 0.5;
const MAX_CELL_ASPECT = 1.1;

/** Returns `{tile, frame}` for each tile that is visible in a thumbnail of THUMBNAIL_SIZE. */
export function layoutThumbnail(tiles, columnCount) {
    const drawnTiles = tiles.filter(({ kind }) => kind !== 'spacer');
    const innerHeight = THUMBNAIL_SIZE.height - 2 * PADDING;
    const maxCellWidth = (THUMBNAIL_SIZE.width - 2 * PADDING) / columnCount;
    const fittingRowCount = Math.floor(innerHeight / (maxCellWidth * MIN_CELL_ASPECT));
    const rowCount = Math.min(getRowCount(drawnTiles), Math.max(fittingRowCount, MIN_VISIBLE_ROW_COUNT));
    const cellHeight = Math.min(innerHeight / rowCount, maxCellWidth * MAX_CELL_ASPECT);
    const cellWidth = Math.min(maxCellWidth, cellHeight / MIN_CELL_ASPECT);
    const left = (THUMBNAIL_SIZE.width - columnCount * cellWidth) / 2;
    const top = (THUMBNAIL_SIZE.height - rowCount * cellHeight) / 2;
    const gap = Math.min(MAX_GAP, cellWidth * GAP_RATIO);

    return drawnTiles
        .filter(({ y }) => y < rowCount)
        .map((tile) => ({
            tile,
            frame: {
                x: left + tile.x * cellWidth + gap / 2,
                y: top + tile.y * cellHeight + gap / 2,
                width: tile.w * cellWidth - gap,
                height: Math.min(tile.h, rowCount - tile.y) * cellHeight - gap,
                rx: gap * 1.3,
            },
        }));
}
