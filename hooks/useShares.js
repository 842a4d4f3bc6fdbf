import { useQuery } from '@tanstack/react-query';
import { listShares } from '../services/api/shares';
import { createLoadedInterval } from '../utils/polling';

// An invitation can be accepted, and a share can end, while the list is open.
const REFETCH_INTERVAL_MS = 15_000;

export function useShares(panelId) {
    return useQuery({
        queryKey: ['shares', panelId],
        queryFn: () => listShares(panelId),
        refetchInterval: createLoadedInterval(REFETCH_INTERVAL_MS),
    });
}
