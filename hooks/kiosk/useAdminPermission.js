import { useState } from 'react';
import { updateKioskConfig, useKioskConfig } from '../../stores/kioskStore';
import { showErrorToast } from '../../stores/toast';
import { useServices } from '../useServices';

const EXPLANATION = 'Tilelight uses this only to turn the screen off in kiosk mode.';

/** `requestPermission` shows Android's prompt if needed, and resolves to whether it is granted. */
export function useAdminPermission() {
    const { kioskAdmin } = useServices();
    const { adminGranted } = useKioskConfig();
    const [wasDeclined, setWasDeclined] = useState(false);

    async function requestPermission() {
        if (adminGranted) return true;
        try {
            const isGranted = await kioskAdmin.requestAdmin(EXPLANATION);
            setWasDeclined(!isGranted);
            await updateKioskConfig({ adminGranted: isGranted });
            return isGranted;
        } catch (error) {
            showErrorToast(error, "The permission wasn't granted");
            return false;
        }
    }

    async function withdrawPermission() {
        try {
            await kioskAdmin.removeAdmin();
            // Android removes an admin asynchronously, so isAdminActive could still return true here.
            await updateKioskConfig({ adminGranted: false, screenOffMin: 0 });
        } catch (error) {
            showErrorToast(error, "The permission wasn't withdrawn");
        }
    }

    return {
        isSupported: Boolean(kioskAdmin),
        isGranted: adminGranted,
        isDeclined: wasDeclined && !adminGranted,
        requestPermission,
        withdrawPermission,
    };
}
