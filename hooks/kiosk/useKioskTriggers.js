import { useEffect } from 'react';
import { AppState } from 'react-native';
import { reloadOutdatedApp } from '../../services/appUpdate';
import { wakeScreen } from '../../stores/kioskActions';
import { updateKioskConfig, useKioskStore } from '../../stores/kioskStore';
import { usePanelStore } from '../../stores/panelStore';
import { hasWakeTrigger } from '../../utils/kiosk/wakeTriggers';

function handlePanelChange(state, previousState) {
    const { startPanelId, wakeDeviceIds } = useKioskStore.getState().config;
    if (hasWakeTrigger(previousState.devicesById, state.devicesById, wakeDeviceIds)) wakeScreen();

    // A server upgrade always interrupts the stream.
    if (state.connection === 'live' && previousState.connection !== 'live') reloadOutdatedApp();

    // The kiosk stays on the locked notice, but the next kiosk session must not return to it.
    const isRemoved = !previousState.removalReason && ![null, 'signedOut'].includes(state.removalReason);
    if (isRemoved && state.panelId === startPanelId) {
        updateKioskConfig({ entryPanelId: startPanelId, startPanelId: null });
    }
}

/** Reacts to the panel's sensors and connection, and to changes of the app state. */
export function useKioskTriggers() {
    useEffect(() => usePanelStore.subscribe(handlePanelChange), []);
    // `inactive` wakes too: iOS keeps a low brightness in other apps, and a background app cannot restore it.
    useEffect(() => {
        const subscription = AppState.addEventListener('change', wakeScreen);
        return () => subscription.remove();
    }, []);
}
