import { useQuery } from '@tanstack/react-query';
import { listDevices } from '../services/api/locations';

export function useDevices(locationId) {
    return useQuery({ queryKey: ['devices', locationId], queryFn: () => listDevices(locationId) });
}
