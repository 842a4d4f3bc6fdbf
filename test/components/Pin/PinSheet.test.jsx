import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../support/fakeApi';
import { buildLock, buildSwitch, withTile } from '../../support/panelFixtures';
import { advanceTime } from '../../support/renderApp';
import { getButton, pressButton, renderPanel } from '../../support/renderPanel';

const GRANT_ROUTE = 'POST /tiles/:id/pin-grants';

const getFutureTime = (delayMs) => new Date(Date.now() + delayMs).toISOString();

function checkPin({ body }) {
    return body.pin === '1234'
        ? { expiresAt: getFutureTime(30_000) }
        : createErrorResponse(403, 'wrongPin', { remainingAttemptCount: 3 });
}

async function renderProtectedTile(entry, grantRoute = checkPin) {
    const server = await renderPanel([withTile(entry, { pinLength: 4 })]);
    server.api.setRoutes({ [GRANT_ROUTE]: grantRoute });
    return server;
}

async function enterPin(pin, actionLabel) {
    fireEvent.changeText(screen.getByLabelText('PIN'), pin);
    await pressButton(actionLabel);
}

describe('a PIN-protected tile', () => {
    test('sends its command after the correct PIN, with no further confirmation', async () => {
        const server = await renderProtectedTile(buildLock());
        await pressButton(/^Front door/);
        expect(getButton('Unlock')).toBeDisabled();

        await enterPin('1234', 'Unlock');
        expect(server.listCommands()).toEqual([['unlock']]);
    });

    test('shows the remaining tries after a wrong PIN, and sends nothing', async () => {
        const server = await renderProtectedTile(buildLock());
        await pressButton(/^Front door/);
        await enterPin('0000', 'Unlock');

        expect(screen.getByText('Wrong PIN. 3 tries left.')).toBeOnTheScreen();
        expect(screen.getByLabelText('PIN')).toHaveDisplayValue('');
        expect(server.listCommands()).toEqual([]);
    });

    test('counts a lockout down, then asks again', async () => {
        await renderProtectedTile(buildLock(), () =>
            createErrorResponse(429, 'pinLocked', { retryAt: getFutureTime(60_000) }),
        );
        await pressButton(/^Front door/);
        await enterPin('0000', 'Unlock');
        expect(screen.getByText('Try again in 60 s')).toBeOnTheScreen();
        expect(screen.queryByLabelText('PIN')).toBeNull();

        await advanceTime(60_500);
        expect(screen.getByLabelText('PIN')).toBeOnTheScreen();
    });

    test('shows a lockout that only the snapshot reports, as after a reload', async () => {
        const server = await renderProtectedTile(buildLock());
        const tiles = [{ ...server.snapshot.tiles[0], pinLockedUntil: getFutureTime(42_000) }];
        await server.sendEvent('snapshot', { ...server.snapshot, tiles });
        await pressButton(/^Front door/);
        expect(screen.getByText('Try again in 42 s')).toBeOnTheScreen();
    });

    test('allows commands for 30 s, then asks again', async () => {
        const server = await renderProtectedTile(buildSwitch('off'));
        await pressButton(/^Coffee/);
        await enterPin('1234', 'Turn on');
        await pressButton(/^Coffee,/);
        await advanceTime(30_000);
        await pressButton(/^Coffee,/);

        expect(screen.getByLabelText('PIN')).toBeOnTheScreen();
        expect(server.listCommands()).toEqual([['on'], ['off']]);
    });

    test('clears a PIN that is typed and left for 30 s', async () => {
        await renderProtectedTile(buildLock());
        await pressButton(/^Front door/);
        fireEvent.changeText(screen.getByLabelText('PIN'), '1234');
        await advanceTime(30_000);

        expect(screen.getByLabelText('PIN')).toHaveDisplayValue('');
        expect(getButton('Unlock')).toBeDisabled();
    });

    test('does not ask again when it is removed during the prompt and then restored', async () => {
        const server = await renderProtectedTile(buildLock());
        await pressButton(/^Front door/);
        await server.sendEvent('snapshot', { ...server.snapshot, tiles: [] });
        await server.sendEvent('snapshot', server.snapshot);
        expect(screen.queryByLabelText('PIN')).toBeNull();
    });

    test('asks before its detail sheet opens', async () => {
        await renderProtectedTile(buildLock());
        await pressButton(/^Front door/, 'longPress');
        expect(screen.queryByText('Battery')).toBeNull();

        await enterPin('1234', 'Continue');
        expect(screen.getByText('Battery')).toBeOnTheScreen();
    });

    test('sends nothing if the sheet is closed before the server accepts the PIN', async () => {
        const checkPinSlowly = (request) =>
            new Promise((resolve) => setTimeout(() => resolve(checkPin(request)), 2_000));
        const server = await renderProtectedTile(buildLock(), checkPinSlowly);
        await pressButton(/^Front door/);
        await enterPin('1234', 'Unlock');
        await pressButton('Close');
        await advanceTime(3_000);
        expect(server.listCommands()).toEqual([]);
    });
});
