/**
 * Calls `run(signal, restartTimeout)`. `signal` aborts with `parentSignal`, after `timeoutMs` without a
 * restart, and when `run` settles: on iOS, only an abort closes a connection whose body is unread.
 */
export async function runWithIdleTimeout(parentSignal, timeoutMs, run) {
    const controller = new AbortController();
    const abortRun = () => controller.abort();
    let timeoutId;
    function restartTimeout() {
        clearTimeout(timeoutId);
        timeoutId = setTimeout(abortRun, timeoutMs);
    }

    parentSignal.addEventListener('abort', abortRun);
    restartTimeout();
    try {
        return await run(controller.signal, restartTimeout);
    } finally {
        parentSignal.removeEventListener('abort', abortRun);
        clearTimeout(timeoutId);
        abortRun();
    }
}

/** Resolves after `delayMs`, or as soon as `parentSignal` aborts. */
export async function waitForDelay(parentSignal, delayMs) {
    if (parentSignal.aborted) return;
    const waitForAbort = (signal) => new Promise((resolve) => signal.addEventListener('abort', resolve));
    await runWithIdleTimeout(parentSignal, delayMs, waitForAbort);
}
