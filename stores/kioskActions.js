import { cancelKioskExit, getHomePanelId, recordActivity, useKioskStore } from './kioskStore';
import { reconnectPanel } from './livePanel';
import { useMediaViewerStore } from './mediaStore';
import { closeTilePrompts } from './tileActions';

function closePrompts() {
    closeTilePrompts();
    useMediaViewerStore.getState().close(false);
    cancelKioskExit();
}

export function dimScreen() {
    closePrompts();
    useKioskStore.setState({ screenState: 'dimmed' });
}

export function wakeScreen() {
    if (useKioskStore.getState().screenState === 'dimmed') useKioskStore.setState({ screenState: 'waking' });
    recordActivity();
}

export function finishWaking() {
    useKioskStore.setState({ screenState: 'awake' });
}

export function showHomePanel() {
    closePrompts();
    useKioskStore.setState(({ config }) => ({ panelId: getHomePanelId(config) }));
}

/** Returns the commands of remote admin and of the scripting interface, by name. */
export function createKioskCommands(kioskAdmin) {
    return {
        dimScreen,
        wakeScreen,
        reloadPanel: reconnectPanel,
        openPanel(panelId) {
            if (typeof panelId !== 'string' || panelId === '') {
                throw new TypeError(`panelId must be a non-empty string, received ${panelId}`);
            }
            useKioskStore.setState({ panelId });
            wakeScreen();
        },
        async turnScreenOff() {
            if (!(await kioskAdmin?.isAdminActive())) {
                throw new Error('turnScreenOff requires the device administrator permission');
            }
            await kioskAdmin.turnScreenOff();
        },
    };
}
