import { useEffect, useEffectEvent } from 'react';

/** Calls `onTimeout` after `delayMs`, unless that is 0. A change of `restartKey` restarts the timeout. */
export function useTimeout(onTimeout, delayMs, restartKey) {
    const handleTimeout = useEffectEvent(onTimeout);
    useEffect(() => {
        if (delayMs === 0) return undefined;
        const timeoutId = setTimeout(() => handleTimeout(), delayMs);
        return () => clearTimeout(timeoutId);
    }, [delayMs, restartKey]);
}
