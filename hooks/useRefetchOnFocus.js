import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Refetches `query` when the user returns to the screen. Tabs stay mounted, so mounting is not enough. */
export function useRefetchOnFocus({ refetch }) {
    useFocusEffect(
        useCallback(() => {
            refetch({ cancelRefetch: false });
        }, [refetch]),
    );
}
