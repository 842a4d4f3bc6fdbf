import { useSyncExternalStore } from 'react';
import { getServerTimeMs } from '../services/serverClock';

const MINUTE_MS = 60_000;

function getMinuteStartMs() {
    return Math.floor(getServerTimeMs() / MINUTE_MS) * MINUTE_MS;
}

function subscribeToMinutes(listener) {
    let timeoutId;
    // Each timeout is computed anew, because an interval would drift from the minute boundary.
    const scheduleTick = () => {
        timeoutId = setTimeout(handleTick, MINUTE_MS - (getServerTimeMs() % MINUTE_MS));
    };
    const handleTick = () => {
        scheduleTick();
        listener();
    };
    scheduleTick();
    return () => clearTimeout(timeoutId);
}

const skipSubscription = () => () => {};
const getNull = () => null;

/** Returns the start of the server's current minute in ms, and renders when it changes. Null if disabled. */
export function useCurrentMinute(isEnabled = true) {
    return useSyncExternalStore(
        isEnabled ? subscribeToMinutes : skipSubscription,
        isEnabled ? getMinuteStartMs : getNull,
    );
}
