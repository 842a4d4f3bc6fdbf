import { useQuery } from '@tanstack/react-query';
import { getCurrentUser } from '../services/api/account';
import { useSessionStore } from '../stores/session';

/** Returns the signed-in user: as stored at sign-in until the server's current record has loaded. */
export function useCurrentUser() {
    const { data } = useQuery({
        queryKey: ['currentUser'],
        queryFn: getCurrentUser,
        initialData: () => useSessionStore.getState().user,
        meta: { isPersisted: true },
    });
    return data;
}
