import { getRetryDelayMs } from '../../utils/backoff';
import { isPermanentFailure, MediaError } from '../../utils/media/mediaError';
import { isStaticSource } from '../../utils/media/mediaSource';
import { getServerTimeMs } from '../serverClock';
import { waitForDelay } from './idleTimeout';
import { loadFrames } from './loadFrames';

const MIN_RECONNECT_INTERVAL_MS = 1_000;

/**
 * Loads `source`, one request at a time, until `signal` aborts, a static source has loaded, or a failure
 * is permanent. It never rejects. A stream on the web delivers its last frame just after the abort.
 * @param {{signal: AbortSignal, onFrame: (frame: {image: unknown, receivedAtMs: number}) => void,
 *     onFailure: (failure: {reason: string, failedAtMs: number}) => void}} options
 */
export async function runFeed(source, { signal, onFrame, onFailure }) {
    const intervalMs = source.refreshSec * 1000 || MIN_RECONNECT_INTERVAL_MS;
    let failureCount = 0;

    function handleImage(image) {
        failureCount = 0;
        onFrame({ image, receivedAtMs: getServerTimeMs() });
    }

    while (!signal.aborted) {
        const startedAtMs = performance.now();
        try {
            await loadFrames(source, signal, handleImage);
            if (isStaticSource(source)) return;
            await waitForDelay(signal, Math.max(0, startedAtMs + intervalMs - performance.now()));
        } catch (error) {
            if (signal.aborted) return;
            const reason = error instanceof MediaError ? error.reason : 'unreachable';
            onFailure({ reason, failedAtMs: getServerTimeMs() });
            if (isPermanentFailure(reason)) return;
            failureCount += 1;
            await waitForDelay(signal, getRetryDelayMs(failureCount));
        }
    }
}
