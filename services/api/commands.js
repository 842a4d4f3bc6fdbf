import { client } from './client';

/** @param {import('./schema').components['schemas']['DeviceCommand']} body */
export async function sendDeviceCommand(id, body) {
    await client.POST('/devices/{id}/command', { params: { path: { id } }, body });
}

/** @param {import('./schema').components['schemas']['SceneExecution']} body */
export async function executeScene(id, body) {
    await client.POST('/scenes/{id}/execute', { params: { path: { id } }, body });
}
