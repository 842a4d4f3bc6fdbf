import { router } from 'expo-router';
import { create } from 'zustand';
import { readSecret, removeSecret, writeSecret } from '../services/secureStorage';
import { clearSession, onSignOut, useSessionStore } from './session';
import { showErrorToast } from './toast';

export const KIOSK_STORAGE_KEY = 'tilelight.kiosk';

const DEFAULT_CONFIG = {
    /** The panel on which kiosk mode was started, or null while kiosk mode is off. */
    entryPanelId: null,
    isPaired: false,
    startPanelId: null,
    autoLaunch: false,
    hideSystemBars: true,
    keepAwake: true,
    dimMin: 0,
    showDimClock: true,
    wakeDeviceIds: [],
    screenOffMin: 0,
    /** @type {{hash: string, salt: string, length: number, failedAttemptCount: number, lockoutEndMs: number}} */
    exitPin: null,
    remoteAdmin: false,
    jsInterface: false,
    adminGranted: false,
};

const INACTIVE_STATE = {
    /** The panel on screen, or null while kiosk mode is off. */
    panelId: null,
    /** @type {'awake' | 'dimmed' | 'waking'} */
    screenState: 'awake',
    isExitPinRequested: false,
};

export const useKioskStore = create(() => ({
    ...INACTIVE_STATE,
    config: DEFAULT_CONFIG,
    /** Each increment restarts the idle timers. */
    activityCount: 0,
}));

export function useIsKioskActive() {
    return useKioskStore((state) => state.panelId !== null);
}

export function useKioskConfig() {
    return useKioskStore((state) => state.config);
}

/** Returns the panel that the kiosk shows after a restart and when idle. */
export function getHomePanelId({ startPanelId, entryPanelId }) {
    return startPanelId ?? entryPanelId;
}

/** Applies `changes` at once, and resolves when they are stored. */
export async function updateKioskConfig(changes) {
    const config = { ...useKioskStore.getState().config, ...changes };
    useKioskStore.setState({ config });
    try {
        await writeSecret(KIOSK_STORAGE_KEY, JSON.stringify(config));
    } catch (error) {
        showErrorToast(error, "Kiosk settings weren't saved");
    }
}

async function readStoredConfig() {
    const storedConfig = JSON.parse(await readSecret(KIOSK_STORAGE_KEY));
    return storedConfig && { ...DEFAULT_CONFIG, ...storedConfig };
}

/** Loads the stored config and resumes kiosk mode. The session must be restored first. */
export async function restoreKiosk() {
    if (useSessionStore.getState().token === null) {
        await removeSecret(KIOSK_STORAGE_KEY);
        return;
    }
    try {
        const config = (await readStoredConfig()) ?? DEFAULT_CONFIG;
        const { autoLaunch, entryPanelId, startPanelId } = config;
        useKioskStore.setState({ config, panelId: entryPanelId && getHomePanelId(config) });
        if (autoLaunch && startPanelId && !entryPanelId) await startKiosk(startPanelId);
    } catch (error) {
        // The unreadable config may hold an exit PIN, so the account must not open.
        console.warn(`read secret ${KIOSK_STORAGE_KEY}`, error);
        await clearSession();
    }
}

/** Applies the config that another browser tab stored. With an exit PIN, kiosk mode covers every tab. */
export async function applyStoredKioskConfig() {
    const config = await readStoredConfig();
    // A sign-out removes the config. This tab stays locked until the server rejects its token.
    if (!config) return;
    useKioskStore.setState(({ panelId }) => {
        if (!config.entryPanelId) return { config, ...INACTIVE_STATE };
        return { config, panelId: panelId ?? (config.exitPin && getHomePanelId(config)) };
    });
}

export function recordActivity() {
    useKioskStore.setState(({ activityCount }) => ({ activityCount: activityCount + 1 }));
}

export function startKiosk(panelId, configChanges) {
    useKioskStore.setState({ panelId });
    return updateKioskConfig({ ...configChanges, entryPanelId: panelId });
}

/** Leaves kiosk mode without checking the exit PIN. */
export function stopKiosk(configChanges) {
    const { config, panelId } = useKioskStore.getState();
    useKioskStore.setState(INACTIVE_STATE);
    updateKioskConfig({ ...configChanges, entryPanelId: null });
    if (!config.isPaired) router.replace(`/panels/${panelId}`);
}

export function requestKioskExit() {
    if (useKioskStore.getState().config.exitPin) useKioskStore.setState({ isExitPinRequested: true });
    else stopKiosk();
}

export function cancelKioskExit() {
    useKioskStore.setState({ isExitPinRequested: false });
}

/** Shows `panelId` in place of the open panel, in kiosk mode or outside it. */
export function switchPanel(panelId) {
    if (useKioskStore.getState().panelId === null) router.replace(`/panels/${panelId}`);
    else useKioskStore.setState({ panelId });
}

onSignOut(() => {
    useKioskStore.setState(useKioskStore.getInitialState());
    removeSecret(KIOSK_STORAGE_KEY);
});
