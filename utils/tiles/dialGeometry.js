import clamp from 'lodash/clamp';

const SWEEP_RADIANS = 1.5 * Math.PI;

/** Returns the point at `ratio` (0 to 1) along an arc that is centered on the origin and open below. */
export function getArcPoint(ratio, radius) {
    const angle = (ratio - 0.5) * SWEEP_RADIANS;
    return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

export function getArcPath(startRatio, endRatio, radius) {
    const start = getArcPoint(startRatio, radius);
    const end = getArcPoint(endRatio, radius);
    const largeArcFlag = Number((endRatio - startRatio) * SWEEP_RADIANS > Math.PI);
    return `M ${start.x} ${start.y} A ${radius} ${radius} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}

/** The inverse of `getArcPoint`. A point in the opening gives a ratio below 0 or above 1. */
function getArcRatio({ x, y }) {
    return Math.atan2(x, -y) / SWEEP_RADIANS + 0.5;
}

/**
 * Returns the setpoint that a drag from `origin` to `point` moves, with its new `value`. Points are in
 * dial radii from the center. `draggedValues` holds the drag's previous result by attribute. Returns
 * undefined unless the drag began on the ring.
 */
export function getDraggedSetpoint({ minimum, maximum, setpoints }, origin, point, draggedValues) {
    const isOnRing =
        Math.abs(Math.hypot(origin.x, origin.y) - 0.92) < 0.25 && Math.abs(getArcRatio(origin) - 0.5) < 0.55;
    if (!isOnRing || setpoints.length === 0) return undefined;

    const getValue = (position) => minimum + getArcRatio(position) * (maximum - minimum);
    const getDistance = ({ value }) => Math.abs(value - getValue(origin));
    const [setpoint] = [...setpoints].sort((a, b) => getDistance(a) - getDistance(b));
    // Crossing the opening adds a full turn to the angle, which would jump from one end to the other.
    const valuePerTurn = ((maximum - minimum) * 2 * Math.PI) / SWEEP_RADIANS;
    const previousValue = draggedValues[setpoint.attribute] ?? getValue(point);
    const turnCount = Math.round((getValue(point) - previousValue) / valuePerTurn);
    const exactValue = getValue(point) - turnCount * valuePerTurn;
    const value = Number((Math.round(exactValue / setpoint.step) * setpoint.step).toFixed(2));
    return { ...setpoint, value: clamp(value, setpoint.minimum, setpoint.maximum) };
}
