import { useSyncExternalStore } from 'react';
import { getServerTimeMs } from '../services/serverClock';

const TICK_INTERVAL_MS = 250;

function subscribeToTicks(listener) {
    const intervalId = setInterval(listener, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
}

/** Counts down to `endTimeMs` on the server clock. Returns 0 from then on. */
export function useRemainingSeconds(endTimeMs) {
    return useSyncExternalStore(subscribeToTicks, () =>
        Math.max(0, Math.ceil((endTimeMs - getServerTimeMs()) / 1000)),
    );
}
