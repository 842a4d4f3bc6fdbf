import path from 'node:path';
import { runCommand, startService, waitForUrl } from './processes';
import { ROOT_DIRECTORY } from './settings';

const STARTUP_TIMEOUT_MS = 180_000;
const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

// Without EXPO_UNSTABLE_HEADLESS, Expo downloads its debugger shell at startup, even with EXPO_OFFLINE.
export const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export async function startExpo({ host, ports, urls }) {
    const args = ['start', 'dev', '--port', String(ports.expo), '--host', host ? 'lan' : 'localhost'];
    startService(process.execPath, [EXPO_CLI_PATH, ...args], {
        // Expo reads its keyboard shortcuts from stdin.
        stdio: 'inherit',
        env: { ...OFFLINE_ENVIRONMENT, EXPO_PUBLIC_API_URL: urls.api, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    });
    await waitForUrl(`${urls.app}/status`, STARTUP_TIMEOUT_MS);
}

/** Exports the dev entry for the web. The export calls the API at its own origin. */
export function exportWebApp(outputDirectory) {
    const args = ['export', '--platform', 'web', '--output-dir', outputDirectory];
    return runCommand(process.execPath, [EXPO_CLI_PATH, ...args], {
        cwd: path.join(ROOT_DIRECTORY, 'dev'),
        env: { ...OFFLINE_ENVIRONMENT, EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: undefined },
    });
}
