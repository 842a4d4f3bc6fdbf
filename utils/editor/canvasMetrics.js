import clamp from 'lodash/clamp';
import { RANGES } from '../../constants/limits';
import { TOUCH_TARGET_PX } from '../../constants/tokens';
import { getGridMetrics, getTileFrame } from '../gridLayout';
import { getTileBox } from '../tiles/tileLayout';

/** The share of `tileSizePx` that cells keep before the whole grid is scaled down instead. */
const COMPACT_CELL_SCALE = 0.8;

function getUnscaledMetrics(panel, availableWidth) {
    const metrics = getGridMetrics(panel, availableWidth);
    if (metrics.columnCount === panel.columns) return metrics;
    const cellSize = Math.max(RANGES.tileSizePx.min, panel.tileSizePx * COMPACT_CELL_SCALE);
    return { ...metrics, cellWidth: cellSize, cellHeight: cellSize };
}

/**
 * Returns grid metrics that always have all of the panel's columns. Where Panel View would reflow, the
 * grid is scaled to `availableWidth`, though never below touch target size and not while `isZoomed`.
 */
export function getCanvasMetrics(panel, availableWidth, isZoomed) {
    const { cellWidth, cellHeight, gap } = getUnscaledMetrics(panel, availableWidth);
    const gridWidth = panel.columns * (cellWidth + gap) - gap;
    const fittingScale = clamp(availableWidth / Math.floor(gridWidth), TOUCH_TARGET_PX / cellWidth, 1);
    const scale = isZoomed ? 1 : fittingScale;
    return {
        columnCount: panel.columns,
        cellWidth: cellWidth * scale,
        cellHeight: cellHeight * scale,
        gap: gap * scale,
        scale,
        canZoom: fittingScale < 1,
    };
}

/** Returns the absolute position, size and corner radius of the cells in `area`, as a style. */
export function getAreaStyle(area, metrics) {
    const frame = getTileFrame(area, metrics);
    const { radius } = getTileBox(frame.width / metrics.scale, frame.height / metrics.scale, 1);
    return { ...frame, position: 'absolute', borderRadius: radius * metrics.scale };
}
