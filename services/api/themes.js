import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Theme'][]>} */
export async function listThemes() {
    const { data } = await client.GET('/themes');
    return data.items;
}

/**
 * @param {Schemas['ThemeCreate']} body
 * @returns {Promise<Schemas['Theme']>}
 */
export async function createTheme(body) {
    const { data } = await client.POST('/themes', { body });
    return data;
}

/**
 * @param {Schemas['ThemeUpdate']} body
 * @returns {Promise<Schemas['Theme']>}
 */
export async function updateTheme(id, body) {
    const { data } = await client.PATCH('/themes/{id}', { params: { path: { id } }, body });
    return data;
}

export async function deleteTheme(id) {
    await client.DELETE('/themes/{id}', { params: { path: { id } } });
}
