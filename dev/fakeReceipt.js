/**
 * Returns a receipt for the dev server's fake verifier (server/dev/verifier.go).
 * @param {{id: string, purchaseRef: string, isRefused?: boolean, isRefunded?: boolean, pendingUntil?: Date}} purchase
 */
export function createFakeReceipt({ id, ...fields }) {
    return JSON.stringify({ fakeTransactionId: id, ...fields });
}
