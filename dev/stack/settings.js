import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const STATE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.state');

const MAX_PORT_OFFSET = 50_000;

/** Returns the addresses and names of one stack. Stacks with different names and offsets run side by side. */
export function createSettings({ name, portOffset, host, webDirectory }) {
    const ports = { api: 8080 + portOffset, expo: 8081 + portOffset, fakes: 8090 + portOffset };
    const formatUrl = (port) => `http://${host ?? 'localhost'}:${port}`;
    const urls = {
        api: formatUrl(ports.api),
        app: formatUrl(webDirectory ? ports.api : ports.expo),
        fakes: formatUrl(ports.fakes),
    };
    return {
        name,
        host,
        listenHost: host ?? '127.0.0.1',
        ports,
        urls,
        webDirectory,
        databaseName: `tilelight_${name}`,
        stateDirectory: path.join(STATE_DIRECTORY, name),
        registration: {
            appId: '74696c65-6c69-4000-8000-000000000001',
            clientId: 'tilelight-dev-client',
            clientSecret: 'tilelight-dev-client-secret',
            redirectUri: `${urls.api}/api/v1/hub/callback`,
            targetUrl: `${urls.api}/api/v1/hub/webhook`,
        },
    };
}

export function readPortOffset() {
    const portOffset = Number(process.env.DEV_PORT_OFFSET ?? 0);
    if (!Number.isInteger(portOffset) || portOffset < 0 || portOffset > MAX_PORT_OFFSET) {
        throw new Error(
            `DEV_PORT_OFFSET must be 0 to ${MAX_PORT_OFFSET}, not ${process.env.DEV_PORT_OFFSET}`,
        );
    }
    return portOffset;
}

export function readDevSettings() {
    const portOffset = readPortOffset();
    const name = portOffset ? `dev_${portOffset}` : 'dev';
    return createSettings({ name, portOffset, host: process.env.DEV_HOST || undefined });
}
