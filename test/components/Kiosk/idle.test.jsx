import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useMediaStore } from '../../../stores/mediaStore';
import { buildContactSensor, buildDeviceTile } from '../../support/panelFixtures';
import { advanceTime } from '../../support/renderApp';
import {
    getBrightness,
    isKioskShown,
    isScreenDimmed,
    MINUTE_MS,
    renderKiosk,
} from '../../support/renderKiosk';
import { pressButton } from '../../support/renderPanel';

const SENSORS = [
    buildContactSensor(),
    buildDeviceTile('Hallway', 'status', { motion: 'inactive' }),
    buildDeviceTile('Porch', 'status', { motion: 'inactive' }),
    buildDeviceTile('Smoke', 'status', { smoke: 'clear' }),
];

async function renderDimmedKiosk(config, options) {
    const server = await renderKiosk({ dimMin: 1, ...config }, options);
    await advanceTime(MINUTE_MS);
    return server;
}

test('a touch restarts the dim timer', async () => {
    await renderKiosk({ dimMin: 1 });
    await advanceTime(50_000);
    fireEvent(screen.getByText('Downstairs'), 'touchStart');
    await advanceTime(59_000);
    expect(isScreenDimmed()).toBe(false);
    await advanceTime(1000);
    expect(isScreenDimmed()).toBe(true);
});

test('dimming lowers the brightness and suspends cameras until the screen wakes', async () => {
    await renderDimmedKiosk();
    expect(await getBrightness()).toBe(0.01);
    expect(useMediaStore.getState().isSuspended).toBe(true);

    await pressButton('Wake screen');
    expect(await getBrightness()).toBe(0.8);
    expect(useMediaStore.getState().isSuspended).toBe(false);
});

test('the brightness is restored as the app becomes inactive', async () => {
    AppState.addEventListener.mockClear();
    await renderDimmedKiosk();
    await act(async () =>
        AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('inactive')),
    );
    expect(await getBrightness()).toBe(0.8);
});

test('tiles stay covered during a waking double tap', async () => {
    const server = await renderDimmedKiosk();
    await pressButton('Wake screen');
    await advanceTime(300);
    expect(screen.queryByRole('button', { name: 'Coffee, Off' })).toBeNull();
    await pressButton('Wake screen');

    await advanceTime(500);
    await pressButton('Coffee, Off');
    expect(server.listCommands()).toEqual([['on']]);
});

test('the dimmed clock moves each minute', async () => {
    await renderDimmedKiosk();
    const initialStyle = screen.getByTestId('dimClock').props.style;
    await advanceTime(MINUTE_MS);
    expect(screen.getByTestId('dimClock').props.style).not.toEqual(initialStyle);
});

test.each([
    ['a selected motion sensor wakes', 'hallway', { motion: 'active' }, false],
    ['a selected door sensor wakes', 'patio-door', { contact: 'open' }, false],
    ['an alarm wakes', 'smoke', { smoke: 'detected' }, false],
    ['another sensor does not wake', 'porch', { motion: 'active' }, true],
    ["a selected sensor's battery does not wake", 'hallway', { battery: 80 }, true],
])('%s the screen', async (_name, deviceId, values, isDimmed) => {
    const server = await renderDimmedKiosk(
        { wakeDeviceIds: ['hallway', 'patio-door'] },
        { entries: SENSORS },
    );
    await server.sendValues(deviceId, values);
    expect(isScreenDimmed()).toBe(isDimmed);
});

test('the screen stays awake until an alarm clears', async () => {
    const server = await renderDimmedKiosk({}, { entries: SENSORS });
    await server.sendValues('smoke', { smoke: 'detected' });
    await advanceTime(MINUTE_MS + 1000);
    expect(isScreenDimmed()).toBe(false);

    await server.sendValues('smoke', { smoke: 'clear' });
    await advanceTime(MINUTE_MS);
    expect(isScreenDimmed()).toBe(true);
});

test('idle timers do not run in the background', async () => {
    await renderKiosk({ dimMin: 1 });
    await act(async () => focusManager.setFocused(false));
    await advanceTime(2 * MINUTE_MS);
    const wasDimmed = isScreenDimmed();
    await act(async () => focusManager.setFocused(true));
    expect(wasDimmed).toBe(false);
});

describe('after a panel link', () => {
    let server;

    beforeEach(async () => {
        const tile = { id: 'link', kind: 'panelLink', label: 'Upstairs', targetPanelId: 'panel-2' };
        server = await renderKiosk({ startPanelId: 'panel-1' }, { entries: [{ tile }] });
        await pressButton(/^Upstairs/);
    });

    test('the target opens in kiosk mode', () => {
        expect(isKioskShown()).toBe(true);
        expect(server.getLastStatus().panelId).toBe('panel-2');
    });

    test('an idle kiosk returns to the start panel', async () => {
        await advanceTime(2 * MINUTE_MS);
        expect(server.getLastStatus().panelId).toBe('panel-1');
    });

    test('the header leads back to the start panel', async () => {
        await pressButton('Back to start panel');
        expect(server.getLastStatus().panelId).toBe('panel-1');
    });
});
