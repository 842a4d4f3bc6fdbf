import { client } from './client';

/** @returns {Promise<import('./schema').components['schemas']['PanelHistory']>} The last 24 hours. */
export async function getPanelHistory(id) {
    const { data } = await client.GET('/panels/{id}/history', { params: { path: { id } } });
    return data;
}
