const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Exponential backoff with jitter, so that clients that failed together do not retry together. */
export function getRetryDelayMs(failureCount) {
    const maxDelayMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** failureCount);
    return maxDelayMs * (0.5 + Math.random() / 2);
}
