import { RANGES } from '../../constants/limits';

/*
 * These functions run on the UI thread during a drag. `metrics` is `{columnCount, rowCount,
 * cellWidth, cellHeight, gap}`, and points are in the grid's own coordinates.
 */

const RESIZE_HANDLE_RADIUS_PX = 24;
const EDGE_ZONE_PX = 64;
const MAX_SCROLL_PX_PER_MS = 0.9;

/** Distance from a tile's bottom right corner to the center of its resize handle. */
export const RESIZE_HANDLE_INSET_PX = 5;

export function clampNumber(value, minimum, maximum) {
    'worklet';
    return Math.max(minimum, Math.min(value, maximum));
}

/** Returns `{mode, target}` for the tile or resize handle at `point`, or null over a free cell. */
export function findDragTarget(targets, selectedTileId, point) {
    'worklet';
    const selectedTarget = targets.find(({ id }) => id === selectedTileId);
    if (selectedTarget) {
        const { left, top, width, height } = selectedTarget.frame;
        const handleDistance = Math.hypot(
            left + width - RESIZE_HANDLE_INSET_PX - point.x,
            top + height - RESIZE_HANDLE_INSET_PX - point.y,
        );
        // Most of a very small tile must stay available for moving it.
        const handleRadius = Math.min(RESIZE_HANDLE_RADIUS_PX, Math.max(width, height) / 3);
        if (handleDistance <= handleRadius) return { mode: 'resize', target: selectedTarget };
    }
    const target = targets.find(
        ({ frame: { left, top, width, height } }) =>
            point.x >= left && point.x <= left + width && point.y >= top && point.y <= top + height,
    );
    return target ? { mode: 'move', target } : null;
}

/** Returns the cells `{x, y, w, h}` that the target takes if it is released after moving by `offset`. */
export function getDropArea({ mode, target }, offset, metrics) {
    'worklet';
    const { x, y, w, h } = target;
    const columnDelta = Math.round(offset.x / (metrics.cellWidth + metrics.gap));
    const rowDelta = Math.round(offset.y / (metrics.cellHeight + metrics.gap));
    if (mode === 'resize') {
        const maxWidth = Math.min(RANGES.tileSpan.max, metrics.columnCount - x);
        return {
            x,
            y,
            w: clampNumber(w + columnDelta, 1, maxWidth),
            h: clampNumber(h + rowDelta, 1, RANGES.tileSpan.max),
        };
    }
    return {
        x: clampNumber(x + columnDelta, 0, metrics.columnCount - w),
        y: clampNumber(y + rowDelta, 0, metrics.rowCount - h),
        w,
        h,
    };
}

/**
 * Returns the signed scroll velocity in px/ms for a pointer at `position` along one viewport axis.
 * It is zero unless `translation` points at that edge, so lifting a tile near an edge does not scroll.
 */
export function getEdgeScrollVelocity(position, translation, viewportLength) {
    'worklet';
    const distanceToEdge = translation < 0 ? position : viewportLength - position;
    const depth = clampNumber(1 - distanceToEdge / EDGE_ZONE_PX, 0, 1);
    return clampNumber(translation / EDGE_ZONE_PX, -1, 1) * depth * MAX_SCROLL_PX_PER_MS;
}
