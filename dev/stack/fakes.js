import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { FakeHubClient } from '../../test/fakes/hubClient';
import { createCamera } from '../camera/routes';
import { createControlRouter } from '../control/routes';
import { startMailbox } from '../mailbox';
import { createSimulator } from '../smartthings/simulator';
import { createClock } from './clock';
import { openState } from './state';

const PAGE_DIRECTORY = path.join(__dirname, '../control/public');

/** Starts the mailbox, and one HTTP server for the hub simulator, the camera and the control routes. */
export async function startFakes({ stateDirectory, registration, listenHost, ports, urls }, { onMessage }) {
    const { state, scheduleSave } = openState(stateDirectory);
    const { locations, installs, signingKey } = state;
    const clock = createClock(state, urls.api);
    const hub = new FakeHubClient({ locations, getNow: clock.getNow });
    const simulator = createSimulator({ hub, installs, signingKey, registration });
    const camera = createCamera(clock.getNow);
    const mailbox = await startMailbox({ onMessage });

    hub.subscribe(scheduleSave);
    const app = express()
        .use((request, response, next) => {
            if (request.method !== 'GET') response.on('close', scheduleSave);
            next();
        })
        .use('/dev', createControlRouter({ hub, simulator, mailbox, clock, camera }))
        .use(camera.router, simulator.router, express.static(PAGE_DIRECTORY));
    await once(app.listen(ports.fakes, listenHost), 'listening');

    return { state, clock, hub, simulator, mailbox };
}
