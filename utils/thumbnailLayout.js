import { getRowCount } from './gridPacking';

export const THUMBNAIL_SIZE = { width: 156, height: 104 };

const PADDING = 7;
const GAP_RATIO = 0.14;
const MAX_GAP = 4;
// Bounds of cell height over cell width. Rows that would flatten cells further are cropped.
const MIN_CELL_ASPECT = 0.55;
const MAX_CELL_ASPECT = 1.1;

/** Returns `{tile, frame}` for each tile that is visible in a thumbnail of THUMBNAIL_SIZE. */
export function layoutThumbnail(tiles, columnCount) {
    const drawnTiles = tiles.filter(({ kind }) => kind !== 'spacer');
    const innerHeight = THUMBNAIL_SIZE.height - 2 * PADDING;
    const cellWidth = (THUMBNAIL_SIZE.width - 2 * PADDING) / columnCount;
    const rowCount = Math.min(
        getRowCount(drawnTiles),
        Math.floor(innerHeight / (cellWidth * MIN_CELL_ASPECT)),
    );
    const cellHeight = Math.min(innerHeight / rowCount, cellWidth * MAX_CELL_ASPECT);
    const top = (THUMBNAIL_SIZE.height - rowCount * cellHeight) / 2;
    const gap = Math.min(MAX_GAP, cellWidth * GAP_RATIO);

    return drawnTiles
        .filter(({ y }) => y < rowCount)
        .map((tile) => ({
            tile,
            frame: {
                x: PADDING + tile.x * cellWidth + gap / 2,
                y: top + tile.y * cellHeight + gap / 2,
                width: tile.w * cellWidth - gap,
                height: Math.min(tile.h, rowCount - tile.y) * cellHeight - gap,
                rx: gap * 1.3,
            },
        }));
}
