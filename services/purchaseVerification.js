import { Platform } from 'react-native';
import { isTransientError } from '../utils/errors';
import { verifyLicense } from './api/licenses';
import { queryClient } from './queryClient';

const POLL_INTERVAL_STEP_MS = 2000;
const MAX_POLL_INTERVAL_MS = 30_000;

class PendingReceiptError extends Error {
    name = 'PendingReceiptError';
}

function isRetryable(error) {
    return error instanceof PendingReceiptError || isTransientError(error) || error.code === 'rateLimited';
}

async function sendReceipt({ id, receipt }) {
    const license = await verifyLicense({ platform: Platform.OS, receipt });
    if (license.state === 'pending') throw new PendingReceiptError(`purchase ${id} is pending`);
    return license;
}

/** A query under this key is fetching while a purchase for `purchaseRef` awaits the server's answer. */
export function getVerificationQueryKey(purchaseRef) {
    return ['purchaseVerification', purchaseRef];
}

/**
 * Polls until the server records or refuses `purchase`, and resolves to its LicenseStatus. Concurrent
 * calls for one purchase share their requests, and signing out cancels them.
 * @param {import('./billing').Purchase} purchase
 */
export function verifyPurchase(purchase) {
    return queryClient.fetchQuery({
        queryKey: [...getVerificationQueryKey(purchase.purchaseRef), purchase.id],
        queryFn: () => sendReceipt(purchase),
        retry: (_failureCount, error) => isRetryable(error),
        retryDelay: (failureCount) =>
            Math.min((failureCount + 1) * POLL_INTERVAL_STEP_MS, MAX_POLL_INTERVAL_MS),
    });
}
