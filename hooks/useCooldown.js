import { useEffect, useState } from 'react';

/** Counts down from `durationSec` after mount, and again after each `restart`. */
export function useCooldown(durationSec) {
    const [startMs, setStartMs] = useState(Date.now);
    const [elapsedSec, setElapsedSec] = useState(0);
    const remainingSec = Math.max(0, durationSec - elapsedSec);
    const isRunning = remainingSec > 0;

    useEffect(() => {
        if (!isRunning) return undefined;
        // Reads the clock, because timers pause while the user is in their mail app.
        const intervalId = setInterval(() => setElapsedSec(Math.round((Date.now() - startMs) / 1000)), 1000);
        return () => clearInterval(intervalId);
    }, [isRunning, startMs]);

    function restart() {
        setStartMs(Date.now());
        setElapsedSec(0);
    }

    return { remainingSec, restart };
}
