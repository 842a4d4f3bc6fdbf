import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['TileCreate']} body
 * @returns {Promise<Schemas['Tile']>}
 */
export async function createTile(body) {
    const { data } = await client.POST('/tiles', { body });
    return data;
}

/**
 * @param {Schemas['TileUpdate']} body
 * @returns {Promise<Schemas['Tile']>}
 */
export async function updateTile(id, body) {
    const { data } = await client.PATCH('/tiles/{id}', { params: { path: { id } }, body });
    return data;
}

export async function deleteTile(id) {
    await client.DELETE('/tiles/{id}', { params: { path: { id } } });
}

/** @returns {Promise<Schemas['Tile']>} */
export async function restoreTile(id) {
    const { data } = await client.POST('/tiles/{id}/restore', { params: { path: { id } } });
    return data;
}

/** @returns {Promise<Schemas['PinGrant']>} */
export async function createPinGrant(id, pin) {
    const { data } = await client.POST('/tiles/{id}/pin-grants', { params: { path: { id } }, body: { pin } });
    return data;
}

/**
 * @param {Schemas['LayoutUpdate']} body
 * @returns {Promise<Schemas['Panel']>}
 */
export async function updatePanelLayout(id, body) {
    const { data } = await client.PATCH('/panels/{id}/layout', { params: { path: { id } }, body });
    return data;
}
