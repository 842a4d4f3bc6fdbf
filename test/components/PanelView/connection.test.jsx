import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { readCachedSnapshot, writeCachedSnapshot } from '../../../services/panelCache';
import { clearSession } from '../../../stores/session';
import { buildContactSensor, buildSnapshot, buildSwitch } from '../../support/panelFixtures';
import { advanceTime } from '../../support/renderApp';
import {
    createPanelServer,
    getButton,
    pressButton,
    renderPanel,
    SNAPSHOT_ROUTE,
} from '../../support/renderPanel';

const OFFLINE_MESSAGE = 'Offline — showing last known states';

describe('Panel View connection', () => {
    test('a resumed app marks its states stale, then shows what changed while it was suspended', async () => {
        const server = await renderPanel([buildContactSensor('closed')]);
        act(() => focusManager.setFocused(false));
        expect(server.stream.getOpenCount()).toBe(0);
        server.snapshot = buildSnapshot([buildContactSensor('open')]);

        act(() => focusManager.setFocused(true));
        expect(getButton('Patio door, Closed, last known state')).toBeOnTheScreen();

        await advanceTime(100);
        expect(getButton('Patio door, Open')).toBeOnTheScreen();
    });

    test('a silent stream is replaced by polling within 40 s', async () => {
        const server = await renderPanel([buildContactSensor('closed')]);
        server.stream.isEnabled = false;
        server.snapshot = buildSnapshot([buildContactSensor('open')]);

        await advanceTime(40_000);
        expect(getButton('Patio door, Open')).toBeOnTheScreen();

        await advanceTime(30_000);
        expect(server.api.getRequests(SNAPSHOT_ROUTE)).toHaveLength(4);
    });

    test('a silent stream is noticed after the device clock is set back', async () => {
        const server = await renderPanel([buildContactSensor('closed')]);
        server.snapshot = buildSnapshot([buildContactSensor('open')]);
        jest.setSystemTime(Date.now() - 3_600_000);

        await advanceTime(40_000);
        expect(getButton('Patio door, Open')).toBeOnTheScreen();
    });

    test('a poll that never ends marks the states stale, and the next one replaces it', async () => {
        const server = await renderPanel([buildContactSensor('closed')]);
        server.api.setRoutes({ [SNAPSHOT_ROUTE]: () => new Promise(() => {}) });
        server.stream.isEnabled = false;
        server.stream.end();
        await advanceTime(10_500);
        expect(getButton('Patio door, Closed, last known state')).toBeOnTheScreen();

        server.api.setRoutes({ [SNAPSHOT_ROUTE]: buildSnapshot([buildContactSensor('open')]) });
        await advanceTime(10_000);
        expect(getButton('Patio door, Open')).toBeOnTheScreen();
    });

    test('the stream is retried with backoff until it returns, and polling then stops', async () => {
        const server = await renderPanel([buildSwitch()]);
        server.stream.isEnabled = false;
        server.stream.end();
        await advanceTime(600_000);
        expect(server.stream.getAttemptCount()).toBeLessThan(50);

        server.stream.isEnabled = true;
        await advanceTime(30_000);
        const pollCount = server.api.getRequests(SNAPSHOT_ROUTE).length;
        await server.sendEvent('heartbeat', { serverTime: new Date().toISOString() });
        await advanceTime(20_000);

        expect(server.stream.getOpenCount()).toBe(1);
        expect(server.api.getRequests(SNAPSHOT_ROUTE)).toHaveLength(pollCount);
    });

    test('heartbeats keep an idle stream open', async () => {
        const server = await renderPanel([buildSwitch()]);
        for (let count = 0; count < 5; count += 1) {
            await advanceTime(15_000);
            await server.sendEvent('heartbeat', { serverTime: new Date().toISOString() });
        }
        expect(server.stream.getAttemptCount()).toBe(1);
    });

    test('going offline shows the banner, disables controls and queues nothing', async () => {
        const server = await renderPanel([buildSwitch('off')]);
        await server.setOnline(false);
        expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
        expect(getButton(/^Coffee/)).toBeDisabled();

        await pressButton(/^Coffee/);
        await server.setOnline(true);

        expect(getButton('Coffee, Off')).toBeEnabled();
        expect(server.listCommands()).toEqual([]);
    });

    test('an unreachable server reads differently from an offline phone', async () => {
        const server = await renderPanel([buildSwitch()]);
        server.isReachable = false;
        server.stream.end();
        expect(await screen.findByText("Can't reach server — showing last known states")).toBeOnTheScreen();
    });

    test('a start without a network shows the cached panel, then goes live with no sign-in', async () => {
        await writeCachedSnapshot(buildSnapshot([buildSwitch('off')]));
        const server = createPanelServer([buildSwitch('on')]);
        server.isReachable = false;
        await server.openPanel();
        act(() => onlineManager.setOnline(false));
        await advanceTime(5_000);
        expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
        expect(getButton('Coffee, Off, last known state')).toBeOnTheScreen();

        await server.setOnline(true);
        expect(getButton('Coffee, On')).toBeEnabled();
    });

    test('a failed first load offers a retry', async () => {
        const server = createPanelServer([buildSwitch('on')]);
        server.isReachable = false;
        await server.openPanel();

        server.isReachable = true;
        await pressButton('Try again');
        expect(getButton('Coffee, On')).toBeOnTheScreen();
    });

    test('the cache holds no media URL', async () => {
        await renderPanel([], {
            mediaSources: [{ id: 'media-1', url: 'http://user:secret@camera.example/' }],
        });
        const [source] = (await readCachedSnapshot('panel-1')).mediaSources;
        expect(source).not.toHaveProperty('url');
    });

    test('signing out closes the stream and leaves nothing cached', async () => {
        const server = await renderPanel([buildSwitch()]);
        await server.sendValues('coffee', { switch: 'on' });

        await act(clearSession);
        await advanceTime(60_000);

        expect(server.stream.getOpenCount()).toBe(0);
        expect(await readCachedSnapshot('panel-1')).toBeNull();
    });
});
