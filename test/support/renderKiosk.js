import { hash } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { writeSecret } from '../../services/secureStorage';
import { KIOSK_STORAGE_KEY, useKioskStore } from '../../stores/kioskStore';
import { buildPanelSummary } from './fixtures';
import { buildSwitch } from './panelFixtures';
import { advanceTime, renderApp } from './renderApp';
import { COMMAND_ROUTE, createPanelServer, SNAPSHOT_ROUTE } from './renderPanel';

jest.mock('expo-brightness', () => {
    const systemBrightness = 0.8;
    let brightness = systemBrightness;
    return {
        getBrightnessAsync: async () => brightness,
        setBrightnessAsync: async (value) => (brightness = value),
        restoreSystemBrightnessAsync: async () => (brightness = systemBrightness),
    };
});

export { getBrightnessAsync as getBrightness } from 'expo-brightness';

export const MINUTE_MS = 60_000;
export const STATUS_ROUTE = 'PUT /kiosks/current';

/** The stored form of the exit PIN 2468. */
export const EXIT_PIN = {
    hash: hash('sha256', 'salt:2468'),
    salt: 'salt',
    length: 4,
    failedAttemptCount: 0,
    lockoutEndMs: 0,
};

/** Starts the app with a stored kiosk `config`, by default in kiosk mode. Resolves to the fake server. */
export async function renderKiosk(config, { url = '/', entries = [buildSwitch()], routes, services } = {}) {
    const server = createPanelServer(entries);
    const allRoutes = {
        'GET /panels': { items: [buildPanelSummary()] },
        [SNAPSHOT_ROUTE]: () => server.snapshot,
        [COMMAND_ROUTE]: { result: 'ok' },
        [STATUS_ROUTE]: {},
        ...routes,
    };

    async function startApp() {
        useKioskStore.setState(useKioskStore.getInitialState());
        server.api = await renderApp(url, { routes: allRoutes, services });
        await advanceTime(100);
    }

    server.getLastStatus = () => server.api.getRequests(STATUS_ROUTE).at(-1).body;
    server.restartApp = () => {
        screen.unmount();
        return startApp();
    };
    await writeSecret(KIOSK_STORAGE_KEY, JSON.stringify({ entryPanelId: 'panel-1', ...config }));
    await startApp();
    return server;
}

export function isKioskShown() {
    return screen.queryByLabelText('Exit kiosk mode', { includeHiddenElements: true }) !== null;
}

export function isScreenDimmed() {
    return screen.queryByTestId('dimClock') !== null;
}
