const PRODUCT_ID = 'app.tilelight.license.year';

/**
 * @typedef {{id: string, purchaseRef: string, receipt: string}} Purchase
 *
 * @typedef {object} Billing
 * @property {() => Promise<string | null>} getPrice The localized price, or null on a platform that cannot buy.
 * @property {(purchaseRef: string) => Promise<({status: 'purchased'} & Purchase) | {status: 'canceled' | 'deferred'}>} purchase
 *     Opens the store's payment sheet. `deferred` awaits approval, and then arrives through `subscribe`.
 * @property {() => Promise<Purchase[]>} restore The purchases that are not finished.
 * @property {(purchaseId: string) => Promise<void>} finish Removes a purchase from `restore` permanently.
 * @property {(listener: (purchase: Purchase) => void) => () => void} subscribe
 */

/** @type {Billing} */
const UNAVAILABLE_BILLING = {
    getPrice: async () => null,
    purchase: () => Promise.reject(new Error('this platform has no store billing')),
    restore: async () => [],
    finish: async () => {},
    subscribe: () => () => {},
};

/**
 * @param {object | null} nativeModule The module from modules/store-billing.
 * @returns {Billing}
 */
export function createStoreBilling(nativeModule) {
    if (!nativeModule) return UNAVAILABLE_BILLING;
    return {
        getPrice: () => nativeModule.getPrice(PRODUCT_ID),
        purchase: (purchaseRef) => nativeModule.purchaseProduct(PRODUCT_ID, purchaseRef),
        restore: () => nativeModule.listUnfinishedPurchases(),
        finish: (purchaseId) => nativeModule.finishPurchase(purchaseId),
        subscribe(listener) {
            const subscription = nativeModule.addListener('onPurchase', listener);
            return () => subscription.remove();
        },
    };
}
