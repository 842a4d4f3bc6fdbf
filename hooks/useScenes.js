import { useQuery } from '@tanstack/react-query';
import { listScenes } from '../services/api/locations';

export function useScenes(locationId) {
    return useQuery({ queryKey: ['scenes', locationId], queryFn: () => listScenes(locationId) });
}
