import { useQuery } from '@tanstack/react-query';
import { redeemHubConsent } from '../services/api/locations';

/** Redeems `code`. The code works once, so the result is 'static': no invalidation refetches it. */
export function useHubGrant(code) {
    return useQuery({
        queryKey: ['hubGrant', code],
        queryFn: () => redeemHubConsent(code),
        staleTime: 'static',
    });
}
