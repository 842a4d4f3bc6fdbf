import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { KioskAdminModule } from '../../../modules/kiosk-admin';
import { readSecret } from '../../../services/secureStorage';
import { KIOSK_STORAGE_KEY } from '../../../stores/kioskStore';
import { enterText, pressButton, pressControl } from '../../support/interactions';
import { buildContactSensor, buildSwitch } from '../../support/panelFixtures';
import { advanceTime } from '../../support/renderApp';
import { isKioskShown, MINUTE_MS, renderKiosk } from '../../support/renderKiosk';
import { getButton } from '../../support/renderPanel';

// Replaces only the native side, so that modules/kiosk-admin and all the code above it run.
jest.mock('expo', () => {
    const expo = jest.requireActual('expo');
    const kioskAdmin = {};
    return {
        ...expo,
        requireOptionalNativeModule: (name) =>
            name === 'KioskAdmin' ? kioskAdmin : expo.requireOptionalNativeModule(name),
    };
});

const services = { kioskAdmin: KioskAdminModule };

beforeEach(() => {
    Object.assign(KioskAdminModule, {
        isAdminActive: jest.fn(async () => false),
        requestAdmin: jest.fn(async () => {
            KioskAdminModule.isAdminActive.mockResolvedValue(true);
            return true;
        }),
        removeAdmin: jest.fn(),
        turnScreenOff: jest.fn(),
        canLaunchOnBoot: async () => false,
        openOverlaySettings: jest.fn(),
        setLaunchOnBoot: jest.fn(),
    });
});

function renderSettings(config, options) {
    return renderKiosk(
        { entryPanelId: null, startPanelId: 'panel-1', ...config },
        { url: '/settings/kiosk', services, ...options },
    );
}

test('acceptance check 11: with admin granted and a 1 minute timer, an idle minute turns the screen off', async () => {
    await renderSettings();
    await pressButton(/Turn screen off/);
    expect(KioskAdminModule.requestAdmin).toHaveBeenCalledTimes(1);
    await pressControl('radio', '1 min');
    await pressButton('Done');
    await pressButton('Start kiosk mode');

    await advanceTime(MINUTE_MS - 1000);
    expect(KioskAdminModule.turnScreenOff).not.toHaveBeenCalled();
    await advanceTime(1000);
    expect(KioskAdminModule.turnScreenOff).toHaveBeenCalledTimes(1);
});

test.each([
    ['starts again when the screen comes back on', true, 2],
    ['stops once the permission is withdrawn in Android', false, 1],
])('the screen-off timer %s', async (_name, isStillAdmin, expectedCallCount) => {
    KioskAdminModule.isAdminActive.mockResolvedValue(true);
    await renderKiosk({ screenOffMin: 1 }, { services });
    await advanceTime(MINUTE_MS);
    KioskAdminModule.isAdminActive.mockResolvedValue(isStillAdmin);
    await act(async () => focusManager.setFocused(false));
    await act(async () => focusManager.setFocused(true));
    await advanceTime(MINUTE_MS);
    expect(KioskAdminModule.turnScreenOff).toHaveBeenCalledTimes(expectedCallCount);
});

test('declining the permission disables the screen-off timer, with an explanation', async () => {
    KioskAdminModule.requestAdmin.mockResolvedValue(false);
    await renderSettings();
    await pressButton(/Turn screen off/);
    expect(getButton(/Turn screen off/)).toBeDisabled();
    expect(screen.getByText(/needs device administrator permission/)).toBeOnTheScreen();
});

test('without the module, the screen-off timer is disabled, with an explanation', async () => {
    await renderSettings({}, { services: { kioskAdmin: null } });
    expect(getButton(/Turn screen off/)).toBeDisabled();
    expect(screen.getByText(/Only the Android app/)).toBeOnTheScreen();
});

test('the permission can be withdrawn', async () => {
    await renderSettings();
    await pressButton('Grant permission');
    await pressButton('Withdraw permission');
    expect(KioskAdminModule.removeAdmin).toHaveBeenCalledTimes(1);
    expect(getButton('Grant permission')).toBeOnTheScreen();
});

test('Open on startup asks for the overlay permission, and the next start is in kiosk mode', async () => {
    const server = await renderSettings({ startPanelId: null });
    await pressButton(/Start panel/);
    await pressControl('radio', /Downstairs/);
    await pressControl('switch', 'Open on startup');
    await pressButton('Open Android settings');
    expect(KioskAdminModule.openOverlaySettings).toHaveBeenCalledTimes(1);
    expect(KioskAdminModule.setLaunchOnBoot).toHaveBeenLastCalledWith(true);

    await server.restartApp();
    expect(isKioskShown()).toBe(true);
});

test('the exit PIN is stored only as a salted hash', async () => {
    await renderSettings();
    await pressButton(/Exit PIN/);
    await enterText('New PIN', '24681357');
    await enterText('Repeat PIN', '24681357');
    await pressButton('Save PIN');
    const storedText = await readSecret(KIOSK_STORAGE_KEY);
    expect(JSON.parse(storedText).exitPin).toMatchObject({
        hash: expect.stringMatching(/^[0-9a-f]{64}$/),
        length: 8,
    });
    expect(storedText).not.toContain('24681357');
});

test("the wake sensors on offer are the start panel's motion and door sensors", async () => {
    await renderSettings({ dimMin: 2 }, { entries: [buildSwitch(), buildContactSensor()] });
    await pressButton(/Wake on sensors/);
    await pressControl('checkbox', 'Patio door');
    expect(screen.getByRole('checkbox')).toBeChecked();
});

test('the scripting token is shown once', async () => {
    const routes = { 'POST /kiosks/current/script-token': { kioskId: 'kiosk-1', token: 'tlk_SECRET' } };
    const server = await renderSettings({}, { routes });
    await pressControl('switch', 'Scripting interface');
    expect(server.getLastStatus().jsInterface).toBe(true);
    await pressButton('Scripting token');
    await pressButton('Create new token');
    expect(await screen.findByText('tlk_SECRET')).toBeOnTheScreen();

    await pressButton('Done');
    await pressButton('Scripting token');
    expect(screen.queryByText('tlk_SECRET')).toBeNull();
});
