import { advanceTime } from '../../support/renderApp';
import { isScreenDimmed, MINUTE_MS, renderKiosk, STATUS_ROUTE } from '../../support/renderKiosk';
import { pressButton } from '../../support/renderPanel';

jest.mock('expo-battery', () => ({
    BatteryState: { CHARGING: 2, FULL: 3 },
    getPowerStateAsync: async () => ({ batteryLevel: 0.837, batteryState: 2 }),
}));

test('a kiosk reports its panel and battery every 30 seconds', async () => {
    const server = await renderKiosk({ remoteAdmin: true });
    const initialCount = server.api.getRequests(STATUS_ROUTE).length;
    await advanceTime(MINUTE_MS / 2);
    expect(server.api.getRequests(STATUS_ROUTE)).toHaveLength(initialCount + 1);
    expect(server.getLastStatus()).toEqual({
        panelId: 'panel-1',
        batteryPercent: 84,
        isCharging: true,
        remoteAdmin: true,
        jsInterface: false,
        adminGranted: false,
        screenState: 'awake',
    });
});

test('leaving kiosk mode reports that no panel is open', async () => {
    const server = await renderKiosk({ remoteAdmin: true });
    await pressButton('Exit kiosk mode');
    expect(server.getLastStatus().panelId).toBeUndefined();
});

test('dimScreen and wakeScreen change the screen and the reported state', async () => {
    const server = await renderKiosk({ remoteAdmin: true });
    await server.sendEvent('kioskCommand', { command: 'dimScreen' });
    expect([isScreenDimmed(), server.getLastStatus().screenState]).toEqual([true, 'dimmed']);
    await server.sendEvent('kioskCommand', { command: 'wakeScreen' });
    expect([isScreenDimmed(), server.getLastStatus().screenState]).toEqual([false, 'awake']);
});

test('openPanel switches the panel', async () => {
    const server = await renderKiosk({ remoteAdmin: true });
    await server.sendEvent('kioskCommand', { command: 'openPanel', panelId: 'panel-2' });
    expect(server.getLastStatus().panelId).toBe('panel-2');
});

test('reloadPanel replaces the stream', async () => {
    const server = await renderKiosk({ remoteAdmin: true });
    const initialCount = server.stream.getAttemptCount();
    await server.sendEvent('kioskCommand', { command: 'reloadPanel' });
    expect([server.stream.getAttemptCount(), server.stream.getOpenCount()]).toEqual([initialCount + 1, 1]);
});

test('with both switches off, commands are ignored and the global is absent', async () => {
    const server = await renderKiosk();
    await server.sendEvent('kioskCommand', { command: 'dimScreen' });
    expect(isScreenDimmed()).toBe(false);
    expect(globalThis.tilelight).toBeUndefined();
});

test('the scripting global rejects what it cannot do', async () => {
    await renderKiosk({ jsInterface: true });
    expect(() => globalThis.tilelight.openPanel(null)).toThrow('panelId must be a non-empty string');
    await expect(globalThis.tilelight.turnScreenOff()).rejects.toThrow('device administrator permission');
});
