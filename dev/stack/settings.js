import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const MAX_PORT_OFFSET = 9000;

function readPortOffset() {
    const portOffset = Number(process.env.DEV_PORT_OFFSET ?? 0);
    if (!Number.isInteger(portOffset) || portOffset < 0 || portOffset > MAX_PORT_OFFSET) {
        throw new Error(
            `DEV_PORT_OFFSET must be 0 to ${MAX_PORT_OFFSET}, not ${process.env.DEV_PORT_OFFSET}`,
        );
    }
    return portOffset;
}

/**
 * Returns the addresses and names of one stack, shifted by DEV_PORT_OFFSET. With `servesWebExport`, the API
 * server serves the app in place of Expo.
 */
export function createSettings({ baseName, basePort, host, servesWebExport }) {
    const portOffset = readPortOffset();
    const name = portOffset ? `${baseName}_${portOffset}` : baseName;
    const stateDirectory = path.join(ROOT_DIRECTORY, 'dev/.state', name);
    const apiPort = basePort + portOffset;
    const ports = { api: apiPort, expo: apiPort + 1, fakes: apiPort + 10 };
    const formatUrl = (port) => `http://${host ?? 'localhost'}:${port}`;
    const urls = {
        api: formatUrl(ports.api),
        app: formatUrl(servesWebExport ? ports.api : ports.expo),
        fakes: formatUrl(ports.fakes),
    };
    return {
        name,
        host,
        listenHost: host ?? '127.0.0.1',
        ports,
        urls,
        databaseName: `tilelight_${name}`,
        stateDirectory,
        webDirectory: servesWebExport ? path.join(ROOT_DIRECTORY, 'dev/dist', name) : undefined,
        registration: {
            appId: '74696c65-6c69-4000-8000-000000000001',
            clientId: 'tilelight-dev-client',
            clientSecret: 'tilelight-dev-client-secret',
            redirectUri: `${urls.api}/api/v1/hub/callback`,
            targetUrl: `${urls.api}/api/v1/hub/webhook`,
        },
    };
}

export function readDevSettings() {
    return createSettings({ baseName: 'dev', basePort: 8080, host: process.env.DEV_HOST || undefined });
}
