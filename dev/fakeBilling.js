import { randomUUID } from 'expo-crypto';
import { readJson, writeJson } from '../services/storage';
import { createFakeReceipt } from './fakeReceipt';

// Like a real store, the fake keeps unfinished purchases across restarts.
const STORAGE_KEY = 'tilelight.fakeBilling.unfinished';
const DELAY_MS = 5000;
const MODES = [
    'normal',
    'canceled',
    'failed',
    'refused',
    'delayed',
    'deferred',
    'unreachable',
    'unsupported',
];

async function listUnfinished() {
    return (await readJson(STORAGE_KEY)) ?? [];
}

async function createPurchase(purchaseRef, mode) {
    const id = randomUUID();
    const pendingUntil = mode === 'delayed' ? new Date(Date.now() + DELAY_MS) : undefined;
    const receipt = createFakeReceipt({ id, purchaseRef, pendingUntil, isRefused: mode === 'refused' });
    const purchase = { id, purchaseRef, receipt };
    await writeJson(STORAGE_KEY, [...(await listUnfinished()), purchase]);
    return purchase;
}

/**
 * Returns a Billing that succeeds until `setMode` selects another result. docs/licenses.md lists the modes.
 * @returns {import('../services/billing').Billing & {setMode: (mode: string) => void}}
 */
export function createFakeBilling() {
    const listeners = new Set();
    let mode = 'normal';

    async function approvePurchase(purchaseRef) {
        const purchase = await createPurchase(purchaseRef, 'normal');
        listeners.forEach((listener) => listener(purchase));
    }

    return {
        setMode(nextMode) {
            if (!MODES.includes(nextMode)) throw new Error(`mode must be one of: ${MODES.join(', ')}`);
            mode = nextMode;
        },
        async getPrice() {
            if (mode === 'unreachable') throw new Error(`fakeBilling mode is ${mode}`);
            return mode === 'unsupported' ? null : '$29.99';
        },
        async purchase(purchaseRef) {
            if (mode === 'failed' || mode === 'unreachable') throw new Error(`fakeBilling mode is ${mode}`);
            if (mode === 'deferred') setTimeout(() => approvePurchase(purchaseRef), DELAY_MS);
            if (mode === 'canceled' || mode === 'deferred') return { status: mode };
            return { status: 'purchased', ...(await createPurchase(purchaseRef, mode)) };
        },
        restore: listUnfinished,
        async finish(purchaseId) {
            const purchases = await listUnfinished();
            await writeJson(
                STORAGE_KEY,
                purchases.filter(({ id }) => id !== purchaseId),
            );
        },
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
