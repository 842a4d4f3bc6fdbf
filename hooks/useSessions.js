import { useQuery } from '@tanstack/react-query';
import { listSessions } from '../services/api/auth';

export function useSessions() {
    return useQuery({ queryKey: ['sessions'], queryFn: listSessions });
}
