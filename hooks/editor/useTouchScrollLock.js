/** Does nothing: on phones an active gesture already cancels the scroll view's touch. */
export function useTouchScrollLock() {}
