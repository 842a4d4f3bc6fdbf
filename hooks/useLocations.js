import { useQuery } from '@tanstack/react-query';
import { listLocations } from '../services/api/locations';

export const LOCATIONS_QUERY_KEY = ['locations'];

export function useLocations(options) {
    return useQuery({
        queryKey: LOCATIONS_QUERY_KEY,
        queryFn: listLocations,
        meta: { isPersisted: true },
        ...options,
    });
}
