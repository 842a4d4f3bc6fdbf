import { screen } from '@testing-library/react-native';
import { readCachedSnapshot } from '../../../services/panelCache';
import { createErrorResponse } from '../../support/fakeApi';
import { buildLocation } from '../../support/fixtures';
import { buildLight, buildLock, buildSwitch, withTile } from '../../support/panelFixtures';
import { advanceTime } from '../../support/renderApp';
import {
    COMMAND_ROUTE,
    getButton,
    pressButton,
    renderPanel,
    SNAPSHOT_ROUTE,
} from '../../support/renderPanel';

describe('roles', () => {
    test("a viewer's tap reaches the server for its log, asks for no PIN and changes nothing", async () => {
        const server = await renderPanel([withTile(buildLock('locked'), { pinLength: 4 })], {
            role: 'viewer',
        });
        server.api.setRoutes({ [COMMAND_ROUTE]: () => createErrorResponse(403, 'denied') });
        await pressButton(/^Front door, Locked/);

        expect(server.listCommands()).toEqual([['unlock']]);
        expect(screen.getByText('View only')).toBeOnTheScreen();
        expect(getButton(/^Front door, Locked/)).not.toBeBusy();
    });

    test('a role change removes the controls of an open sheet', async () => {
        const server = await renderPanel([buildLight()], { role: 'member' });
        await pressButton(/^Pendants/, 'longPress');
        expect(screen.getByRole('slider')).toBeOnTheScreen();

        await server.sendEvent('snapshot', { ...server.snapshot, role: 'viewer' });
        expect(screen.queryByRole('slider')).toBeNull();
        expect(screen.queryByText('Turn off')).toBeNull();
    });

    test.each([
        ['owner', 2],
        ['member', 0],
    ])('an empty panel offers the %s %i ways into the editor', async (role, expectedCount) => {
        await renderPanel([], { role });
        expect(screen.getByText('No tiles yet')).toBeOnTheScreen();
        expect(screen.queryAllByRole('button', { name: /Edit panel|Add tiles/ })).toHaveLength(expectedCount);
    });
});

describe('losing access', () => {
    function failPolling(server, createResponse) {
        server.api.setRoutes({ [SNAPSHOT_ROUTE]: createResponse });
        server.stream.isEnabled = false;
        server.stream.end();
    }

    test.each([
        ['an accessRemoved event', (server) => server.sendEvent('accessRemoved', { reason: 'revoked' })],
        ['a 404 while polling', (server) => failPolling(server, () => createErrorResponse(404, 'notFound'))],
    ])('%s closes the panel and its sheet, erases the cache and stops', async (_name, revokeAccess) => {
        const server = await renderPanel([buildSwitch()], { role: 'member' });
        await pressButton('Coffee, Off', 'longPress');
        await revokeAccess(server);
        await advanceTime(60_000);

        expect(screen.getByText('Access removed')).toBeOnTheScreen();
        expect(screen.queryByText('Coffee')).toBeNull();
        expect(await readCachedSnapshot('panel-1')).toBeNull();
        expect(server.stream.getAttemptCount()).toBe(1);
    });

    test("a proxy's 404 page keeps the panel", async () => {
        const server = await renderPanel([buildSwitch()]);
        failPolling(server, () => new Response('Not Found', { status: 404 }));
        await advanceTime(1_000);
        expect(getButton('Coffee, Off, last known state')).toBeOnTheScreen();
    });
});

describe('connector states', () => {
    test.each([
        ['expired', 'License needed'],
        ['unauthorized', 'Reconnect'],
    ])('%s makes an open panel stale and read-only under "%s"', async (connectorState, expectedText) => {
        const server = await renderPanel([buildSwitch('off')]);
        await server.sendEvent('snapshot', { ...server.snapshot, connectorState });

        expect(screen.getByText(expectedText)).toBeOnTheScreen();
        expect(getButton('Coffee, Off, last known state')).toBeDisabled();
    });

    test('a shared user gets no purchase prompt', async () => {
        await renderPanel([buildSwitch()], { role: 'member', connectorState: 'expired' });
        expect(screen.getByText('License needed — let the owner know')).toBeOnTheScreen();
        expect(screen.queryByText('Buy license')).toBeNull();
    });

    test('a hub outage marks the states stale and still allows a command', async () => {
        await renderPanel([buildSwitch('off')], { location: buildLocation({ isHubReachable: false }) });
        expect(screen.getByText(/^SmartThings isn't responding/)).toBeOnTheScreen();
        expect(getButton('Coffee, Off, last known state')).toBeEnabled();
    });
});
