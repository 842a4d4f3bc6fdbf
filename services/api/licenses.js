import { client } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['LicenseReceipt']} body
 * @returns {Promise<Schemas['LicenseStatus']>}
 */
export async function verifyLicense(body) {
    const { data } = await client.POST('/licenses/verify', { body });
    return data;
}
