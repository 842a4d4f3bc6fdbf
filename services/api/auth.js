import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['CodeDelivery']>} */
export async function sendSignInCode(email) {
    const { data } = await client.POST('/auth/codes', { body: { email } });
    return data;
}

/**
 * @param {Schemas['SessionCreate']} body
 * @returns {Promise<Schemas['Credentials']>}
 */
export async function createSession(body) {
    const { data } = await client.POST('/auth/sessions', { body });
    return data;
}

export async function deleteCurrentSession() {
    await client.DELETE('/auth/sessions/current');
}

/** @returns {Promise<Schemas['CodeDelivery']>} */
export async function sendVerificationCode() {
    const { data } = await client.POST('/auth/verification-codes');
    return data;
}

export async function verifySession(code) {
    await client.POST('/auth/verifications', { body: { code } });
}

/** @returns {Promise<Schemas['Session'][]>} */
export async function listSessions() {
    const { data } = await client.GET('/auth/sessions');
    return data.items;
}

export async function deleteSession(id) {
    await client.DELETE('/auth/sessions/{id}', { params: { path: { id } } });
}
