/** A no-op: the Vibration API is too coarse for touch feedback. */
export function triggerHaptic() {}
