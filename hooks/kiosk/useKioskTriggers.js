import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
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

/** Reacts to the panel's sensors and connection, and to the app returning to the foreground. */
export function useKioskTriggers() {
    useEffect(() => usePanelStore.subscribe(handlePanelChange), []);
    // Leaving the foreground wakes too, because iOS would keep the low brightness in other apps.
    useEffect(() => focusManager.subscribe(wakeScreen), []);
}
