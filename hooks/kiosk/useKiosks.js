import { useQuery } from '@tanstack/react-query';
import { listKiosks } from '../../services/api/kiosks';

const POLL_INTERVAL_MS = 3_000;

export function useKiosks() {
    return useQuery({ queryKey: ['kiosks'], queryFn: listKiosks, refetchInterval: POLL_INTERVAL_MS });
}
