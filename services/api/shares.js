import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Share'][]>} */
export async function listShares(panelId) {
    const { data } = await client.GET('/shares', { params: { query: { panelId } } });
    return data.items;
}

/**
 * @param {Schemas['ShareCreate']} body
 * @returns {Promise<Schemas['Share']>}
 */
export async function createShare(body) {
    const { data } = await client.POST('/shares', { body });
    return data;
}

/**
 * @param {Schemas['ShareUpdate']} body
 * @returns {Promise<Schemas['Share']>}
 */
export async function updateShare(id, body) {
    const { data } = await client.PATCH('/shares/{id}', { params: { path: { id } }, body });
    return data;
}

/** Revokes the share as the panel's owner, or leaves it as its user. */
export async function revokeShare(id) {
    await client.DELETE('/shares/{id}', { params: { path: { id } } });
}

export async function resendInvitation(id) {
    await client.POST('/shares/{id}/resend', { params: { path: { id } } });
}

/** @returns {Promise<Schemas['Share']>} */
export async function acceptShare(token) {
    const { data } = await client.POST('/shares/accept', { body: { token } });
    return data;
}
