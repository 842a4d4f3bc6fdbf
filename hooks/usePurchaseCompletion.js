import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useCallback } from 'react';
import { triggerHaptic } from '../services/haptics';
import { verifyPurchase } from '../services/purchaseVerification';
import { queryClient } from '../services/queryClient';
import { showToast } from '../stores/toast';
import { getLicensedLabel } from '../utils/license';
import { LOCATIONS_QUERY_KEY } from './useLocations';
import { PANELS_QUERY_KEY } from './usePanels';
import { useServices } from './useServices';

function announceLicense({ endsAt }) {
    triggerHaptic('success');
    showToast({
        tone: 'success',
        icon: BadgeCheck,
        title: 'Purchase complete',
        message: getLicensedLabel(endsAt),
    });
}

/** Returns a function that verifies and finishes a purchase, and resolves to the state of its license. */
export function usePurchaseCompletion() {
    const { billing } = useServices();
    return useCallback(
        async (purchase) => {
            // A refusal throws, so its purchase stays in the store and Restore can send it again.
            const license = await verifyPurchase(purchase);
            // The license is recorded. If finishing fails, the next start repeats both steps harmlessly.
            await Promise.allSettled([billing.finish(purchase.id)]);
            queryClient.invalidateQueries({ queryKey: LOCATIONS_QUERY_KEY });
            queryClient.invalidateQueries({ queryKey: PANELS_QUERY_KEY });
            if (license.state === 'active') announceLicense(license);
            return license.state;
        },
        [billing],
    );
}
