import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Pairing']>} */
export async function createPairing(deviceName) {
    const { data } = await client.POST('/pairings', { body: { deviceName } });
    return data;
}

/**
 * @param {Schemas['PairingConfirmation']} body
 * @returns {Promise<Schemas['Kiosk']>}
 */
export async function confirmPairing(body) {
    const { data } = await client.POST('/pairings/confirm', { body });
    return data;
}

/** @returns {Promise<Schemas['PairingResult']>} */
export async function claimPairing(secret) {
    const { data } = await client.POST('/pairings/claim', { body: { secret } });
    return data;
}
