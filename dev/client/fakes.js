import { createJsonClient } from './http';

/** A client of the /dev routes. A `device` is one from the Tilelight API, with its `hubDeviceId`. */
export function createFakesClient(fakesUrl) {
    const client = createJsonClient(`${fakesUrl}/dev`);
    const listItems = async (path, query) =>
        (await client.get(`${path}?${new URLSearchParams(query)}`)).items;
    const listMessages = (address) => listItems('/mail', { to: address });

    async function matchLatestMessage(address, pattern) {
        const [message] = await listMessages(address);
        const match = message?.text.match(pattern);
        if (!match) throw new Error(`the latest message to ${address} does not match ${pattern}`);
        return match[0];
    }

    return {
        mailbox: {
            listMessages,
            getLatestCode: (address) => matchLatestMessage(address, /\b\d{6}\b/),
            getLatestInvitationUrl: (address) => matchLatestMessage(address, /http\S+\/invitations\/\S+/),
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
