import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Kiosk'][]>} */
export async function listKiosks() {
    const { data } = await client.GET('/kiosks');
    return data.items;
}

/** @param {Schemas['KioskStatus']} body */
export async function reportKioskStatus(body) {
    await client.PUT('/kiosks/current', { body });
}

/** @returns {Promise<Schemas['ScriptToken']>} */
export async function createScriptToken() {
    const { data } = await client.POST('/kiosks/current/script-token');
    return data;
}

/** @param {Schemas['KioskUpdate']} body */
export async function updateKiosk(id, body) {
    await client.PATCH('/kiosks/{id}', { params: { path: { id } }, body });
}

export async function deleteKiosk(id) {
    await client.DELETE('/kiosks/{id}', { params: { path: { id } } });
}

/** @param {Schemas['KioskCommand']} body */
export async function sendKioskCommand(id, body) {
    await client.POST('/kiosks/{id}/commands', { params: { path: { id } }, body });
}
