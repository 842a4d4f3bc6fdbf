import { useQuery } from '@tanstack/react-query';
import { listDevices } from '../services/api/locations';

export function useDevices(locationId, options) {
    return useQuery({
        queryKey: ['devices', locationId],
        queryFn: () => listDevices(locationId),
        ...options,
    });
}
