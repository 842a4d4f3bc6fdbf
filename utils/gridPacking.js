/** Returns a copy of `tiles` in reading order: by y, then x. */
export function sortByPosition(tiles) {
    return [...tiles].sort((a, b) => a.y - b.y || a.x - b.x);
}

export function isOverlapping(a, b) {
    return a.x < b.x + b.w && b.x < a.x + a.w && a.y < b.y + b.h && b.y < a.y + a.h;
}

export function isAreaFree(tiles, area) {
    return !tiles.some((tile) => isOverlapping(tile, area));
}

export function getRowCount(tiles) {
    return tiles.reduce((rowCount, tile) => Math.max(rowCount, tile.y + tile.h), 0);
}

/**
 * Returns the first cell, in reading order from `start`, where an area of `w` by `h` is free.
 * `w` must not exceed `columnCount`.
 */
export function findFreeCell(tiles, { w, h }, columnCount, start = { x: 0, y: 0 }) {
    for (let y = start.y; ; y += 1) {
        const rowTiles = tiles.filter((tile) => tile.y < y + h && y < tile.y + tile.h);
        for (let x = y === start.y ? start.x : 0; x + w <= columnCount; x += 1) {
            if (isAreaFree(rowTiles, { x, y, w, h })) return { x, y };
        }
    }
}

/**
 * Positions `orderedTiles` left to right in `columnCount` columns, clamping their widths.
 * Earlier gaps are not backfilled, so the reading order of the result equals the input order.
 */
export function packTiles(orderedTiles, columnCount) {
    const packedTiles = [];
    for (const tile of orderedTiles) {
        const size = { w: Math.min(tile.w, columnCount), h: tile.h };
        const cell = findFreeCell(packedTiles, size, columnCount, packedTiles.at(-1));
        packedTiles.push({ ...tile, ...size, ...cell });
    }
    return packedTiles;
}
