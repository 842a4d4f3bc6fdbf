import { RANGES } from '../../constants/limits';
import { getGridMetrics, getTileFrame } from '../gridLayout';
import { getTileBox } from '../tiles/tileLayout';

/** The share of `tileSizePx` that cells keep before the whole grid is scaled down instead. */
const COMPACT_CELL_SCALE = 0.8;
// A cell is legible, and at least a touch target, while it meets either minimum.
const MIN_LEGIBLE_SCALE = 0.75;
const MIN_LEGIBLE_CELL_PX = 72;
/** A grid that scrolls sideways anyway gains nothing from cells at the limit of legibility. */
const SCROLLING_CELL_PX = 100;

function getUnscaledMetrics(panel, availableWidth) {
    const metrics = getGridMetrics(panel, availableWidth);
    if (metrics.columnCount === panel.columns) return metrics;
    const cellSize = Math.max(RANGES.tileSizePx.min, panel.tileSizePx * COMPACT_CELL_SCALE);
    return { ...metrics, cellWidth: cellSize, cellHeight: cellSize };
}

/**
 * Returns grid metrics that always have all of the panel's columns. Where Panel View would reflow, the
 * grid is scaled to `availableWidth`, but below a legible size only while `isZoomedOut`.
 */
export function getCanvasMetrics(panel, availableWidth, isZoomedOut) {
    const { cellWidth, cellHeight, gap } = getUnscaledMetrics(panel, availableWidth);
    const gridWidth = panel.columns * (cellWidth + gap) - gap;
    const fittingScale = Math.min(1, availableWidth / Math.floor(gridWidth));
    const legibleScale = Math.min(MIN_LEGIBLE_SCALE, MIN_LEGIBLE_CELL_PX / cellWidth);
    const canZoom = fittingScale < legibleScale;
    const scale = canZoom && !isZoomedOut ? Math.min(1, SCROLLING_CELL_PX / cellWidth) : fittingScale;
    return {
        columnCount: panel.columns,
        cellWidth: cellWidth * scale,
        cellHeight: cellHeight * scale,
        gap: gap * scale,
        scale,
        canZoom,
    };
}

/** Returns the absolute position, size and corner radius of the cells in `area`, as a style. */
export function getAreaStyle(area, metrics) {
    const frame = getTileFrame(area, metrics);
    const { radius } = getTileBox(frame.width / metrics.scale, frame.height / metrics.scale, 1);
    return { ...frame, position: 'absolute', borderRadius: radius * metrics.scale };
}
