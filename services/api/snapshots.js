import { client } from './client';

/** @returns {Promise<import('./schema').components['schemas']['PanelSnapshot']>} */
export async function getPanelSnapshot(id) {
    const { data } = await client.GET('/panels/{id}/snapshot', { params: { path: { id } } });
    return data;
}
