const STEP_COUNTS_BY_KEY = {
    ArrowUp: 1,
    ArrowRight: 1,
    ArrowDown: -1,
    ArrowLeft: -1,
    PageUp: 4,
    PageDown: -4,
    End: Infinity,
    Home: -Infinity,
};

/** Returns the props that let the keyboard adjust a slider. `onStep` receives a signed step count. */
export function getAdjustableProps(onStep) {
    return {
        tabIndex: 0,
        onKeyDown(event) {
            if (!STEP_COUNTS_BY_KEY[event.key]) return;
            event.preventDefault();
            onStep(STEP_COUNTS_BY_KEY[event.key]);
        },
    };
}
