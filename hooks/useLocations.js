import { useQuery } from '@tanstack/react-query';
import { listLocations } from '../services/api/locations';

export const LOCATIONS_QUERY_KEY = ['locations'];

// A connector's state changes with time alone, and through purchases on other devices.
const REFETCH_INTERVAL_MS = 60_000;

export function useLocations(options) {
    return useQuery({
        queryKey: LOCATIONS_QUERY_KEY,
        queryFn: listLocations,
        meta: { isPersisted: true },
        refetchInterval: REFETCH_INTERVAL_MS,
        ...options,
    });
}
