import { useQuery } from '@tanstack/react-query';
import { listKiosks } from '../../services/api/kiosks';
import { createLoadedInterval } from '../../utils/polling';

const POLL_INTERVAL_MS = 3_000;

export function useKiosks() {
    return useQuery({
        queryKey: ['kiosks'],
        queryFn: listKiosks,
        refetchInterval: createLoadedInterval(POLL_INTERVAL_MS),
    });
}
