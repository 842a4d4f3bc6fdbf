import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['User']>} */
export async function getCurrentUser() {
    const { data } = await client.GET('/me');
    return data;
}

/**
 * @param {Schemas['UserUpdate']} body
 * @returns {Promise<Schemas['User']>}
 */
export async function updateCurrentUser(body) {
    const { data } = await client.PATCH('/me', { body });
    return data;
}

export async function deleteCurrentUser() {
    await client.DELETE('/me');
}
