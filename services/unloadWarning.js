/** Does nothing: a phone does not let an app intercept being closed. */
export function warnBeforeUnload() {}
