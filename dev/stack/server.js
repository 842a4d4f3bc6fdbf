import path from 'node:path';
import { runCommand, startService, waitForUrl } from './processes';
import { ROOT_DIRECTORY } from './settings';

const STARTUP_TIMEOUT_MS = 60_000;

// Variables that the developer's environment can override.
const DEFAULT_ENVIRONMENT = {
    SECRET_KEY: 'tilelight-development-key-5f1c9a7e3b2d4086',
    MAIL_FROM: 'Tilelight <hello@example.test>',
    MAIL_LIMIT_PER_CLIENT: '100000',
    LOG_LEVEL: 'warn',
};

export function buildEnvironment(settings, { mailbox, shouldReset }) {
    const { listenHost, ports, urls, registration } = settings;
    return {
        ...DEFAULT_ENVIRONMENT,
        ...process.env,
        DEV_DATABASE_NAME: settings.databaseName,
        DEV_RESET_DATABASE: String(shouldReset),
        LISTEN_ADDRESS: `${listenHost}:${ports.api}`,
        PUBLIC_URL: urls.api,
        APP_URL: urls.app,
        EXTRA_APP_ORIGINS: `http://${listenHost}:${ports.expo},exp://${listenHost}:${ports.expo}`,
        WEB_DIRECTORY: settings.webDirectory,
        MEDIA_DIRECTORY: path.join(settings.stateDirectory, 'media'),
        SMTP_HOST: mailbox.address,
        SMTP_PORT: String(mailbox.port),
        SMARTTHINGS_APP_ID: registration.appId,
        SMARTTHINGS_CLIENT_ID: registration.clientId,
        SMARTTHINGS_CLIENT_SECRET: registration.clientSecret,
        SMARTTHINGS_API_URL: `${urls.fakes}/v1`,
        SMARTTHINGS_KEY_URL: urls.fakes,
    };
}

/** Starts a server binary, and resolves when it is ready. */
export function startServerBinary({ urls }, binaryPath, args, env) {
    startService(binaryPath, args, { env });
    return waitForUrl(`${urls.api}/readyz`, STARTUP_TIMEOUT_MS);
}

export async function startDevServer(settings, options) {
    const binaryPath = path.join(ROOT_DIRECTORY, 'server/bin', `tilelight-${settings.name}`);
    await runCommand('go', ['-C', 'server', 'build', '-buildvcs=false', '-o', binaryPath, './dev']);
    await startServerBinary(settings, binaryPath, [], buildEnvironment(settings, options));
}
