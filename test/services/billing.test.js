import { readFileSync } from 'node:fs';
import { createStoreBilling } from '../../services/billing';

const swiftSource = readFileSync('modules/store-billing/ios/StoreBillingModule.swift', 'utf8');

/** Returns a mock with exactly the functions that the Swift module declares, and their parameter counts. */
function createNativeModuleMock() {
    const declarations = [...swiftSource.matchAll(/AsyncFunction\("(\w+)"\) \{ \((.*?)\)/g)];
    return {
        nativeModule: Object.fromEntries(declarations.map(([, name]) => [name, jest.fn()])),
        parameterCounts: declarations.map(([, , parameters]) => parameters.split(':').length - 1),
    };
}

test('calls each Swift function with its declared number of arguments', () => {
    const { nativeModule, parameterCounts } = createNativeModuleMock();
    const billing = createStoreBilling(nativeModule);

    billing.getPrice();
    billing.purchase('purchase-ref');
    billing.restore();
    billing.finish('42');

    expect(Object.values(nativeModule).map(({ mock }) => mock.lastCall.length)).toEqual(parameterCounts);
});

test("buys the server's default product for the given purchaseRef", () => {
    const serverConfig = readFileSync('server/internal/config/license.go', 'utf8');
    const [, expectedProductId] = serverConfig.match(/"LICENSE_PRODUCT_ID" envDefault:"(.+?)"/);
    const { nativeModule } = createNativeModuleMock();

    createStoreBilling(nativeModule).purchase('purchase-ref');

    expect(nativeModule.purchaseProduct).toHaveBeenCalledWith(expectedProductId, 'purchase-ref');
});

test('subscribes to the Swift event until unsubscribed', () => {
    const [, eventName] = swiftSource.match(/Events\("(\w+)"\)/);
    const [listener, remove] = [jest.fn(), jest.fn()];
    const addListener = jest.fn(() => ({ remove }));

    const unsubscribe = createStoreBilling({ addListener }).subscribe(listener);
    unsubscribe();

    expect(addListener).toHaveBeenCalledWith(eventName, listener);
    expect(remove).toHaveBeenCalled();
});

test('a platform without the native module has no price and nothing to restore', async () => {
    const billing = createStoreBilling(null);

    expect(await billing.getPrice()).toBeNull();
    expect(await billing.restore()).toEqual([]);
});
