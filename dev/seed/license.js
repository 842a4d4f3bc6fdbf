import { randomUUID } from 'node:crypto';
import { createFakeReceipt } from '../fakeReceipt';

export function seedLicense({ api }, { purchaseRef }) {
    const receipt = createFakeReceipt({ id: randomUUID(), purchaseRef });
    return api.post('/licenses/verify', { platform: 'web', receipt });
}
