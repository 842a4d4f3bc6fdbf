import { useEffect } from 'react';
import { usePurchaseCompletion } from './usePurchaseCompletion';
import { useServices } from './useServices';

/** Completes purchases that an earlier run left unverified, and those that the store approves later. */
export function usePurchaseRecovery(isSignedIn) {
    const { billing } = useServices();
    const completePurchase = usePurchaseCompletion();

    useEffect(() => {
        if (!isSignedIn) return undefined;
        // A refusal is not shown: the purchase may be another account's, and would repeat at every start.
        const completePurchases = (purchases) => Promise.allSettled(purchases.map(completePurchase));
        billing
            .restore()
            .then(completePurchases, (error) => console.warn('list unfinished purchases', error));
        return billing.subscribe((purchase) => completePurchases([purchase]));
    }, [billing, completePurchase, isSignedIn]);
}
