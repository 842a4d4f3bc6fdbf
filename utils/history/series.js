export const HISTORY_WINDOW_MS = 24 * 3_600_000;

// The server's own bounds, so that a series stays as small after months of live events.
export const BUCKET_MS = 15 * 60_000;
const MAX_NUMERIC_POINT_COUNT = HISTORY_WINDOW_MS / BUCKET_MS + 1;
const MAX_CHANGE_COUNT = 50;

const TIMELINE_CONTROL_TYPES = ['lock', 'door', 'valve', 'status'];
const CLIMATE_CONTROL_TYPES = ['thermostat', 'airConditioner'];

/** Returns `{key, component, attribute, isNumeric}` for the series that `tile` shows, or null if it has none. */
export function getSeriesTarget({ deviceId, component, attribute: tileAttribute, controlType }) {
    const isClimate = CLIMATE_CONTROL_TYPES.includes(controlType);
    const isNumeric = isClimate || controlType === 'reading';
    if (!isNumeric && !TIMELINE_CONTROL_TYPES.includes(controlType)) return null;
    const target = { deviceId, component, attribute: isClimate ? 'temperature' : tileAttribute };
    return { ...target, key: getSeriesKey(target), isNumeric };
}

export function getSeriesKey({ deviceId, component, attribute }) {
    return `${deviceId} ${component} ${attribute}`;
}

/** Returns `points` (`{timeMs, value}`, oldest first) with an AttributeState appended, if it is a change. */
export function appendState(points, { value, updatedAt }) {
    const timeMs = Date.parse(updatedAt);
    const lastPoint = points.at(-1);
    if (value === null || Number.isNaN(timeMs) || value === lastPoint?.value || timeMs < lastPoint?.timeMs)
        return points;
    if (typeof value !== 'number') return [...points, { timeMs, value }].slice(-MAX_CHANGE_COUNT);

    const isSameBucket = Math.floor(timeMs / BUCKET_MS) === Math.floor(lastPoint?.timeMs / BUCKET_MS);
    return [...(isSameBucket ? points.slice(0, -1) : points), { timeMs, value }].slice(
        -MAX_NUMERIC_POINT_COUNT,
    );
}

/** Returns `{value, startMs, endMs}` for each value held in the 24 hours before `nowMs`. */
export function listIntervals(points, nowMs) {
    const windowStartMs = nowMs - HISTORY_WINDOW_MS;
    return points
        .map(({ timeMs, value }, index) => ({
            value,
            startMs: Math.max(timeMs, windowStartMs),
            endMs: points[index + 1]?.timeMs ?? Math.max(timeMs, nowMs),
        }))
        .filter(({ endMs }) => endMs > windowStartMs);
}
