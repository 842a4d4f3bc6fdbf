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
export function getArcRatio({ x, y }) {
    return Math.atan2(x, -y) / SWEEP_RADIANS + 0.5;
}
