import { client } from './client';

/** @returns {Promise<import('./schema').components['schemas']['CommandLogPage']>} */
export async function listCommandLogs(locationId, cursor) {
    const { data } = await client.GET('/locations/{id}/command-logs', {
        params: { path: { id: locationId }, query: { cursor } },
    });
    return data;
}
