import { useIsFetching, useMutation, useQuery } from '@tanstack/react-query';
import { getVerificationQueryKey } from '../services/purchaseVerification';
import { queryClient } from '../services/queryClient';
import { usePurchaseCompletion } from './usePurchaseCompletion';
import { useServices } from './useServices';

/**
 * Drives Checkout for the location with `purchaseRef`. `outcome` is how the last attempt ended: a
 * purchase status, a license state, an API error code, `storeError` or `nothingToRestore`.
 */
export function useCheckout(purchaseRef, onLicensed) {
    const { billing } = useServices();
    const completePurchase = usePurchaseCompletion();
    const priceQuery = useQuery({ queryKey: ['licensePrice'], queryFn: () => billing.getPrice() });
    const isConfirming = useIsFetching({ queryKey: getVerificationQueryKey(purchaseRef) }) > 0;

    const settlePurchase = (purchase) => completePurchase(purchase).catch((error) => error.code);

    const actions = {
        async buy() {
            const result = await billing.purchase(purchaseRef);
            return result.status === 'purchased' ? settlePurchase(result) : result.status;
        },
        async restore() {
            const outcomes = await Promise.all((await billing.restore()).map(settlePurchase));
            return outcomes.includes('active') ? 'active' : (outcomes[0] ?? 'nothingToRestore');
        },
    };
    const mutationKey = ['checkout', purchaseRef];
    const mutation = useMutation({ mutationKey, mutationFn: (actionName) => actions[actionName]() });

    function runAction(actionName) {
        // A second tap can arrive before the render that disables the button.
        if (queryClient.isMutating({ mutationKey }) > 0) return;
        // A callback passed to mutate is skipped after unmount, so a user who left is not navigated away.
        mutation.mutate(actionName, { onSuccess: (outcome) => outcome === 'active' && onLicensed() });
    }

    return {
        priceQuery,
        isConfirming,
        pendingActionName: mutation.isPending ? mutation.variables : null,
        outcome: mutation.isError ? 'storeError' : mutation.data,
        runAction,
    };
}
