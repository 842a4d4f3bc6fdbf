import { readdirSync } from 'node:fs';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';
import { writeSecret } from '../../../services/secureStorage';
import { KIOSK_STORAGE_KEY } from '../../../stores/kioskStore';
import { createErrorResponse } from '../../support/fakeApi';
import { enterText, pressButton } from '../../support/interactions';
import { advanceTime } from '../../support/renderApp';
import { EXIT_PIN, isKioskShown, MINUTE_MS, renderKiosk } from '../../support/renderKiosk';

const ROUTE_URLS = readdirSync('app', { recursive: true })
    .filter((filePath) => filePath.endsWith('.jsx') && !filePath.includes('_layout'))
    .map(
        (filePath) => `/${filePath.replace(/\(\w+\)\/|\/?index|\.jsx|\+/g, '').replace(/\[\w+\]/g, 'id-2')}`,
    );

async function submitPin(pin, attemptCount = 1) {
    for (let index = 0; index < attemptCount; index += 1) {
        await enterText('PIN', pin);
        await pressButton('Exit');
    }
}

async function openExitPinSheet(exitPin = EXIT_PIN, options = {}) {
    const server = await renderKiosk({ exitPin }, options);
    await pressButton('Exit kiosk mode');
    return server;
}

async function submitEmailCode(verificationResponse) {
    await openExitPinSheet(EXIT_PIN, {
        routes: { 'POST /auth/verification-codes': {}, 'POST /auth/verifications': verificationResponse },
    });
    await pressButton('Forgot PIN');
    await pressButton('Email me a code');
    await enterText('Six-digit code', '123456');
}

test('without a PIN, the toggle starts and ends kiosk mode on the same panel', async () => {
    await renderKiosk({ entryPanelId: null }, { url: '/panels/panel-1' });
    await pressButton('Full-screen kiosk mode');
    expect(screen.queryByLabelText(/^(Back|Edit panel)$/)).toBeNull();

    await pressButton('Exit kiosk mode');
    expect(await screen.findByLabelText('Edit panel')).toBeOnTheScreen();
});

test.each(ROUTE_URLS)('a start at %s shows only the kiosk panel', async (url) => {
    await renderKiosk({ exitPin: EXIT_PIN }, { url });
    expect(screen.getAllByRole('button')).toEqual(
        screen.getAllByRole('button', { name: /^(Exit kiosk mode|Coffee, Off)$/ }),
    );
});

test('a deep link to the running app does not leave kiosk mode', async () => {
    await renderKiosk({ exitPin: EXIT_PIN, entryPanelId: null }, { url: '/panels/panel-1' });
    await pressButton('Full-screen kiosk mode');
    act(() => router.navigate('/settings'));
    await advanceTime(100);
    expect(isKioskShown()).toBe(true);
    expect(screen.queryByText('Sign out')).toBeNull();
});

test('Back asks for the PIN', async () => {
    jest.spyOn(BackHandler, 'addEventListener');
    await renderKiosk({ exitPin: EXIT_PIN });
    const [, handleBackPress] = BackHandler.addEventListener.mock.lastCall;
    act(() => expect(handleBackPress()).toBe(true));
    expect(await screen.findByText('Enter the PIN to exit')).toBeOnTheScreen();
});

test('a restart resumes kiosk mode', async () => {
    const server = await renderKiosk({ exitPin: EXIT_PIN, entryPanelId: null }, { url: '/panels/panel-1' });
    await pressButton('Full-screen kiosk mode');
    await server.restartApp();
    expect(isKioskShown()).toBe(true);
});

test('only the correct PIN ends kiosk mode', async () => {
    await openExitPinSheet();
    await submitPin('0000');
    expect(await screen.findByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();

    await submitPin('2468');
    expect(await screen.findByLabelText('Edit panel')).toBeOnTheScreen();
});

test('five wrong PINs lock the exit for 60 seconds, across a restart', async () => {
    const server = await openExitPinSheet();
    await submitPin('0000', 5);
    await server.restartApp();
    await pressButton('Exit kiosk mode');
    expect(screen.getByText(/^Try again in/)).toBeOnTheScreen();

    await advanceTime(MINUTE_MS + 1000);
    await submitPin('2468');
    expect(isKioskShown()).toBe(false);
});

test('an abandoned PIN sheet closes when the kiosk is idle', async () => {
    await openExitPinSheet();
    await advanceTime(2 * MINUTE_MS);
    expect(screen.queryByText('Enter the PIN to exit')).toBeNull();
});

test('an abandoned Forgot PIN sheet closes after 10 idle minutes', async () => {
    await openExitPinSheet();
    await pressButton('Forgot PIN');
    await advanceTime(9 * MINUTE_MS);
    expect(screen.getByText('Email me a code')).toBeOnTheScreen();
    await advanceTime(MINUTE_MS);
    expect(screen.queryByText('Email me a code')).toBeNull();
});

test('the twentieth wrong PIN locks the exit for an hour', async () => {
    await openExitPinSheet({ ...EXIT_PIN, failedAttemptCount: 19 });
    await submitPin('0000');
    expect(await screen.findByText('Try again in 60 min')).toBeOnTheScreen();
});

test('an emailed code removes a forgotten PIN', async () => {
    await submitEmailCode(null);
    expect(await screen.findByText('Exit PIN removed')).toBeOnTheScreen();
    expect(isKioskShown()).toBe(false);
});

test('a wrong emailed code keeps kiosk mode on', async () => {
    await submitEmailCode(() => createErrorResponse(400, 'wrongCode'));
    expect(await screen.findByText('Wrong code.')).toBeOnTheScreen();
    expect(isKioskShown()).toBe(true);
});

test.each(['deleted', 'revoked'])('a %s start panel leaves a locked notice', async (reason) => {
    const server = await renderKiosk({ exitPin: EXIT_PIN, startPanelId: 'panel-1' });
    await server.sendEvent('accessRemoved', { reason });
    await advanceTime(5 * MINUTE_MS);
    expect(screen.getByText('Access removed')).toBeOnTheScreen();
    expect(screen.getAllByRole('button')).toHaveLength(1);

    await pressButton('Exit kiosk mode');
    expect(screen.getByText('Enter the PIN to exit')).toBeOnTheScreen();
});

test("an expired license does not offer the owner's checkout", async () => {
    const server = await renderKiosk({ exitPin: EXIT_PIN });
    await server.sendEvent('snapshot', { ...server.snapshot, connectorState: 'expired' });
    expect(screen.getByText(/^License needed/)).toBeOnTheScreen();
    expect(screen.queryByText('Buy license')).toBeNull();
});

test('an unreadable config signs out instead of opening the account', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const server = await renderKiosk({ exitPin: EXIT_PIN });
    await writeSecret(KIOSK_STORAGE_KEY, '{');
    await server.restartApp();
    expect(await screen.findByText('Use as a wall display')).toBeOnTheScreen();
});
