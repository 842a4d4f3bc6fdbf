import { createJsonClient } from './http';

/** A client of the /dev routes. A `device` is one from the Tilelight API, with its `hubDeviceId`. */
export function createFakesClient(fakesUrl) {
    const client = createJsonClient(`${fakesUrl}/dev`);
    const listItems = async (path, query) =>
        (await client.get(`${path}?${new URLSearchParams(query)}`)).items;
    const listMessages = (address) => listItems('/mail', { to: address });

    return {
        mailbox: {
            listMessages,
            async getLatestCode(address) {
                const [message] = await listMessages(address);
                const code = message?.text.match(/\b\d{6}\b/)?.[0];
                if (!code) throw new Error(`no six-digit code in the latest message to ${address}`);
                return code;
            },
        },
        clock: { advanceTime: (advanceSec) => client.post('/clock', { advanceSec }) },
        createCameraClient: (tag) => ({
            streamUrl: `${fakesUrl}/camera/${tag}/stream.mjpg`,
            snapshotUrl: `${fakesUrl}/camera/${tag}/snapshot.jpg`,
            radarUrl: `${fakesUrl}/radar.gif`,
            getCounters: () => client.get(`/camera?tag=${tag}`),
        }),
        createHubClient: (locationId) => ({
            emitEvent: (device, event) => client.post('/events', { deviceId: device.hubDeviceId, ...event }),
            listCommands: () => listItems('/commands', { locationId }),
            listSceneExecutions: () => listItems('/scene-executions', { locationId }),
            setMode: (mode) => client.put('/hub-mode', { mode, locationId }),
            setHealth: (device, health) => client.patch(`/devices/${device.hubDeviceId}`, { health }),
            addDevice: (definition) => client.post('/devices', { locationId, ...definition }),
            renameDevice: (device, label) => client.patch(`/devices/${device.hubDeviceId}`, { label }),
            removeDevice: (device) => client.delete(`/devices/${device.hubDeviceId}`),
            uninstallApp: () => client.delete(`/locations/${locationId}/installs`),
        }),
    };
}
