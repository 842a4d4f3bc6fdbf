import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['HubConsentCreate']} body
 * @returns {Promise<Schemas['HubConsent']>}
 */
export async function createHubConsent(body) {
    const { data } = await client.POST('/hub/consents', { body });
    return data;
}

/** @returns {Promise<Schemas['HubGrant']>} */
export async function redeemHubConsent(code) {
    const { data } = await client.POST('/hub/grants', { body: { code } });
    return data;
}

/** @returns {Promise<Schemas['Location'][]>} */
export async function listLocations() {
    const { data } = await client.GET('/locations');
    return data.items;
}

/**
 * @param {Schemas['LocationCreate']} body
 * @returns {Promise<Schemas['Location']>}
 */
export async function createLocation(body) {
    const { data } = await client.POST('/locations', { body });
    return data;
}

/**
 * @param {Schemas['LocationUpdate']} body
 * @returns {Promise<Schemas['Location']>}
 */
export async function updateLocation(id, body) {
    const { data } = await client.PATCH('/locations/{id}', { params: { path: { id } }, body });
    return data;
}

export async function deleteLocation(id) {
    await client.DELETE('/locations/{id}', { params: { path: { id } } });
}

/** @returns {Promise<Schemas['Location']>} */
export async function reconnectLocation(id, hubGrantId) {
    const { data } = await client.POST('/locations/{id}/reconnect', {
        params: { path: { id } },
        body: { hubGrantId },
    });
    return data;
}

/** @returns {Promise<Schemas['Location']>} */
export async function syncLocation(id) {
    const { data } = await client.POST('/locations/{id}/sync', { params: { path: { id } } });
    return data;
}

/** @returns {Promise<Schemas['Device'][]>} */
export async function listDevices(id) {
    const { data } = await client.GET('/locations/{id}/devices', { params: { path: { id } } });
    return data.items;
}

/** @returns {Promise<Schemas['Scene'][]>} */
export async function listScenes(id) {
    const { data } = await client.GET('/locations/{id}/scenes', { params: { path: { id } } });
    return data.items;
}
