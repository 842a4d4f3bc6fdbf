import { BUCKET_MS } from './series';

// Devices report changes only. Across a longer gap the value was constant, not slowly moving.
const MAX_INTERPOLATED_GAP_MS = 3 * 3_600_000;

function listSamples(intervals) {
    const samples = intervals.flatMap(({ value, startMs, endMs }) => {
        const isHeld = endMs - startMs > MAX_INTERPOLATED_GAP_MS;
        const timesMs = isHeld
            ? [startMs, startMs + BUCKET_MS, endMs - 2 * BUCKET_MS, endMs - BUCKET_MS]
            : [startMs];
        return timesMs.map((timeMs) => ({ timeMs, value }));
    });
    const { value, endMs } = intervals.at(-1);
    return [...samples, { timeMs: endMs, value }];
}

export function getValueRange(intervals) {
    const values = intervals.map(({ value }) => value);
    return { minimum: Math.min(...values), maximum: Math.max(...values) };
}

/** Returns the SVG paths of a smooth line from `lineBottom` to `lineTop`, and of the area under it. */
export function getChartPaths(intervals, { width, height, lineTop, lineBottom }) {
    const { minimum, maximum } = getValueRange(intervals);
    const [{ startMs }] = intervals;
    const durationMs = Math.max(1, intervals.at(-1).endMs - startMs);
    const vertices = listSamples(intervals).map(({ timeMs, value }) => ({
        x: ((timeMs - startMs) / durationMs) * width,
        y:
            lineBottom -
            (maximum > minimum ? (value - minimum) / (maximum - minimum) : 0.5) * (lineBottom - lineTop),
    }));
    // Each vertex is the control point of a curve between midpoints, so the line never overshoots.
    const curves = vertices.map(({ x, y }, index) => {
        const next = vertices[index + 1] ?? { x, y };
        return `Q ${[x, y, (x + next.x) / 2, (y + next.y) / 2].map((number) => number.toFixed(1)).join(' ')}`;
    });
    const linePath = `M 0 ${vertices[0].y.toFixed(1)} ${curves.join(' ')}`;
    return { linePath, areaPath: `${linePath} V ${height} H 0 Z` };
}
