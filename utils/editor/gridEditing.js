import clamp from 'lodash/clamp';
import partition from 'lodash/partition';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { RANGES } from '../../constants/limits';
import {
    findFreeCell,
    getRowCount,
    isAreaFree,
    isOverlapping,
    packTiles,
    sortByPosition,
} from '../gridPacking';

/** How far, in cells, a displaced tile may jump to a free area other than the vacated one. */
const MAX_DISPLACEMENT = 2;

function clampArea(area, columnCount) {
    const w = clamp(area.w, 1, Math.min(RANGES.tileSpan.max, columnCount));
    const h = clamp(area.h, 1, RANGES.tileSpan.max);
    return { x: clamp(area.x, 0, columnCount - w), y: clamp(area.y, 0, RANGES.tileY.max), w, h };
}

function getDistance(a, b) {
    return Math.abs(a.x - b.x) + Math.abs(a.y - b.y);
}

/** Returns `tile` at a free position nearby or in `vacatedArea`, if any. It avoids adding a row. */
function findNearbyPosition(tile, obstacles, vacatedArea, columnCount) {
    const rows = [
        ...range(tile.y - MAX_DISPLACEMENT, tile.y + MAX_DISPLACEMENT + 1),
        ...range(vacatedArea.y, vacatedArea.y + vacatedArea.h),
    ];
    const candidates = rows
        .filter((y) => y >= 0)
        .flatMap((y) => range(columnCount - tile.w + 1).map((x) => ({ ...tile, x, y })))
        .filter((area) => getDistance(area, tile) <= MAX_DISPLACEMENT || isOverlapping(area, vacatedArea))
        .filter((area) => isAreaFree(obstacles, area));
    const rowCount = getRowCount([...obstacles, vacatedArea]);
    const isInNewRow = (area) => area.y + area.h > rowCount;
    return sortBy(candidates, [isInNewRow, (area) => getDistance(area, tile)])[0];
}

/** Moves each of `tiles` down until it clears `fixedTile` and every tile above it. */
function pushTilesDown(tiles, fixedTile) {
    const resolvedTiles = [fixedTile];
    for (const tile of sortByPosition(tiles)) {
        let resolvedTile = tile;
        while (!isAreaFree(resolvedTiles, resolvedTile)) resolvedTile = { ...tile, y: resolvedTile.y + 1 };
        resolvedTiles.push(resolvedTile);
    }
    return resolvedTiles;
}

/**
 * Moves or resizes one tile by `changes` (any of x, y, w, h), clamped to the grid. Each neighbor that
 * it covers takes a free position nearby, or else pushes the tiles below it down.
 * The array order is kept, and so is the identity of each neighbor that does not move.
 */
export function placeTile(tiles, tileId, changes, columnCount) {
    const [[originalTile], neighbors] = partition(tiles, (tile) => tile.id === tileId);
    // Another editor can remove the tile during a drag.
    if (!originalTile) return tiles;

    const placedTile = { ...originalTile, ...clampArea({ ...originalTile, ...changes }, columnCount) };
    const [coveredTiles, otherTiles] = partition(neighbors, (tile) => isOverlapping(tile, placedTile));
    for (const tile of sortByPosition(coveredTiles)) {
        const obstacles = [placedTile, ...otherTiles];
        otherTiles.push(findNearbyPosition(tile, obstacles, originalTile, columnCount) ?? tile);
    }

    const resolvedTiles = pushTilesDown(otherTiles, placedTile);
    if (resolvedTiles.some((tile) => tile.y > RANGES.tileY.max)) return tiles;
    const tilesById = new Map(resolvedTiles.map((tile) => [tile.id, tile]));
    return tiles.map((tile) => tilesById.get(tile.id));
}

/** Keeps the arrangement if it fits in `columnCount` columns, and repacks it otherwise. */
export function fitTilesToColumns(tiles, columnCount) {
    const isFitting = tiles.every((tile) => tile.x + tile.w <= columnCount);
    return isFitting ? tiles : packTiles(sortByPosition(tiles), columnCount);
}

/** Moves a tile from `fromIndex` to `toIndex` of the reading order, and repacks. */
export function reorderTiles(tiles, fromIndex, toIndex, columnCount) {
    const orderedTiles = sortByPosition(tiles);
    orderedTiles.splice(toIndex, 0, ...orderedTiles.splice(fromIndex, 1));
    return packTiles(orderedTiles, columnCount);
}

/** Returns `newTiles`, each at the first free cell from `startCell` and no wider than the grid. */
export function positionNewTiles(tiles, newTiles, columnCount, startCell) {
    const positionedTiles = [];
    for (const tile of newTiles) {
        const size = { w: Math.min(tile.w, columnCount), h: tile.h };
        const cell = findFreeCell([...tiles, ...positionedTiles], size, columnCount, startCell);
        positionedTiles.push({ ...tile, ...size, ...cell });
    }
    return positionedTiles;
}
