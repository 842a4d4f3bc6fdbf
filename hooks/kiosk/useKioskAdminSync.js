import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { updateKioskConfig, useKioskStore } from '../../stores/kioskStore';
import { useSessionStore } from '../../stores/session';
import { useServices } from '../useServices';

/** Keeps the config and Android in agreement. The permission can be withdrawn in the system settings. */
export function useKioskAdminSync() {
    const { kioskAdmin } = useServices();
    const isSignedIn = useSessionStore((state) => state.token !== null);
    const autoLaunch = useKioskStore((state) => state.config.autoLaunch);

    useEffect(() => {
        kioskAdmin?.setLaunchOnBoot(autoLaunch);
    }, [autoLaunch, kioskAdmin]);

    useEffect(() => {
        if (!kioskAdmin || !isSignedIn) return undefined;
        async function refreshPermission() {
            const adminGranted = await kioskAdmin.isAdminActive();
            if (adminGranted !== useKioskStore.getState().config.adminGranted)
                updateKioskConfig({ adminGranted });
        }
        refreshPermission();
        return focusManager.subscribe(refreshPermission);
    }, [isSignedIn, kioskAdmin]);
}
