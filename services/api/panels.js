import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PanelSummary'][]>} */
export async function listPanels() {
    const { data } = await client.GET('/panels');
    return data.items;
}

/**
 * @param {Schemas['PanelCreate']} body
 * @returns {Promise<Schemas['Panel']>}
 */
export async function createPanel(body) {
    const { data } = await client.POST('/panels', { body });
    return data;
}

/**
 * @param {Schemas['PanelUpdate']} body
 * @returns {Promise<Schemas['Panel']>}
 */
export async function updatePanel(id, body) {
    const { data } = await client.PATCH('/panels/{id}', { params: { path: { id } }, body });
    return data;
}

export async function deletePanel(id) {
    await client.DELETE('/panels/{id}', { params: { path: { id } } });
}

/**
 * @param {Schemas['PanelDuplicate']} body
 * @returns {Promise<Schemas['Panel']>}
 */
export async function duplicatePanel(id, body) {
    const { data } = await client.POST('/panels/{id}/duplicate', { params: { path: { id } }, body });
    return data;
}

export async function reorderPanels(panelIds) {
    await client.PUT('/panels/order', { body: { panelIds } });
}

/** @returns {Promise<Schemas['PanelPreview'][]>} */
export async function listPanelTemplates(locationId) {
    const { data } = await client.GET('/locations/{id}/panel-templates', {
        params: { path: { id: locationId } },
    });
    return data.items;
}
