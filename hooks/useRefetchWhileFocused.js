import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

const POLL_INTERVAL_MS = 10_000;

/** Keeps `query` current while its screen shows. Tabs stay mounted, so mounting is not enough. */
export function useRefetchWhileFocused({ refetch, data }) {
    const isFocused = useIsFocused();
    // Refetching a query that has no data would replace its error state with a skeleton.
    const shouldPoll = isFocused && data !== undefined;

    useEffect(() => {
        if (isFocused) refetch({ cancelRefetch: false });
    }, [isFocused, refetch]);

    useEffect(() => {
        if (!shouldPoll) return undefined;
        const intervalId = setInterval(() => {
            if (focusManager.isFocused()) refetch({ cancelRefetch: false });
        }, POLL_INTERVAL_MS);
        return () => clearInterval(intervalId);
    }, [shouldPoll, refetch]);
}
