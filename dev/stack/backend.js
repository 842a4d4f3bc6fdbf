import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { waitUntil } from '../client/waitUntil';
import { importDevices } from '../demo/importDevices';
import { seedDemo } from '../seed/demo';
import { startFakes } from './fakes';
import { startDevServer } from './server';

const CONFIRMATION_TIMEOUT_MS = 10_000;

async function assertPortFree(port, host) {
    const server = createServer().listen(port, host);
    await once(server, 'listening').catch((error) => {
        throw new Error(
            `Cannot listen on ${host}:${port} (${error.code}). DEV_PORT_OFFSET selects other ports.`,
        );
    });
    await once(server.close(), 'close');
}

/** Starts the fakes and the API server. `shouldReset` first deletes the database and the fakes' state. */
export async function startBackend(settings, { shouldReset, onMessage, startServer = startDevServer }) {
    // Checked before the reset, which would otherwise delete the data of a stack that is running.
    await Promise.all(Object.values(settings.ports).map((port) => assertPortFree(port, settings.listenHost)));
    if (shouldReset) rmSync(settings.stateDirectory, { recursive: true, force: true });

    const fakes = await startFakes(settings, { onMessage });
    await startServer(settings, { mailbox: fakes.mailbox, shouldReset });
    await fakes.clock.restoreServerOffset();
    return fakes;
}

export async function confirmWebhookTarget(urls, simulator) {
    await simulator.requestConfirmation(urls.fakes);
    await waitUntil('the webhook confirmation', CONFIRMATION_TIMEOUT_MS, simulator.isTargetConfirmed);
}

/** Confirms the webhook target, seeds the demo once and applies HUB_DEVICES_DIRECTORY. */
export async function provisionBackend({ urls }, { state, hub, simulator }) {
    await confirmWebhookTarget(urls, simulator);
    await seedDemo(urls, state);
    // Imported after the seed, which finds devices by label: an imported device can repeat a demo label.
    importDevices(hub, process.env.HUB_DEVICES_DIRECTORY);
    await simulator.waitForDeliveries();
}
