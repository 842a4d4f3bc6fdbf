import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { failWithNetworkError } from './fakeApi';
import { installFakePanelStream } from './fakePanelStream';
import { buildSnapshot, buildStates } from './panelFixtures';
import { advanceTime, renderApp } from './renderApp';

export const COMMAND_ROUTE = 'POST /devices/:id/command';
export const SNAPSHOT_ROUTE = 'GET /panels/:id/snapshot';

const RENDER_DELAY_MS = 50;

beforeEach(() => focusManager.setFocused(true));

/** Creates a fake server for one panel. Assigning its `snapshot` changes the panel without an event. */
export function createPanelServer(entries, snapshotOverrides) {
    const getSnapshot = () => (server.isReachable ? server.snapshot : failWithNetworkError());
    const server = {
        isReachable: true,
        snapshot: buildSnapshot(entries, snapshotOverrides),
        stream: installFakePanelStream(getSnapshot),
        listCommands: () =>
            server.api.getRequests(COMMAND_ROUTE).map(({ body }) => [body.command, ...body.arguments]),
        async openPanel(routes) {
            server.api = await renderApp('/panels/panel-1', {
                routes: { [SNAPSHOT_ROUTE]: getSnapshot, [COMMAND_ROUTE]: { result: 'ok' }, ...routes },
            });
            await advanceTime(RENDER_DELAY_MS);
        },
        async sendEvent(type, data) {
            server.stream.sendEvent(type, data);
            await advanceTime(RENDER_DELAY_MS);
        },
        sendValues: (deviceId, values) =>
            server.sendEvent('deviceState', {
                deviceId,
                states: buildStates(values, new Date().toISOString()),
            }),
        async setOnline(isOnline) {
            server.isReachable = isOnline;
            act(() => onlineManager.setOnline(isOnline));
            await advanceTime(RENDER_DELAY_MS);
        },
    };
    return server;
}

/** Opens Panel View in the real app. Resolves to the fake server. */
export async function renderPanel(entries, snapshotOverrides) {
    const server = createPanelServer(entries, snapshotOverrides);
    await server.openPanel();
    return server;
}

export function getButton(name) {
    return screen.getByRole('button', { name });
}

export async function pressButton(name, eventName = 'press') {
    fireEvent(getButton(name), eventName);
    await advanceTime(RENDER_DELAY_MS);
}
