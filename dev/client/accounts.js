import { randomUUID } from 'node:crypto';
import { createFakesClient } from './fakes';
import { createJsonClient } from './http';

export function createEmailAddress() {
    return `user-${randomUUID().slice(0, 8)}@example.test`;
}

export function createApiClient(urls, token) {
    return createJsonClient(`${urls.api}/api/v1`, token && { Authorization: `Bearer ${token}` });
}

/** Signs in with the emailed code. Returns the user with the session's `token` and an `api` client. */
export async function signInUser(urls, { email, deviceName }) {
    const anonymousApi = createApiClient(urls);
    await anonymousApi.post('/auth/codes', { email });
    const code = await createFakesClient(urls.fakes).mailbox.getLatestCode(email);
    const { token, user } = await anonymousApi.post('/auth/sessions', { email, code, deviceName });
    return { ...user, token, api: createApiClient(urls, token) };
}
