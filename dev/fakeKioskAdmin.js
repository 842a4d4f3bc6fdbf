import { readJson, writeJson } from '../services/storage';
import { confirmAction } from '../stores/confirmation';
import { showToast } from '../stores/toast';

const ADMIN_KEY = 'fakeKioskAdmin.isAdminActive';
const OVERLAY_KEY = 'fakeKioskAdmin.canDrawOverlays';

async function hasPermission(key) {
    return (await readJson(key)) === true;
}

async function requestPermission(key, title, message) {
    const isGranted = await confirmAction({
        title: `Simulated Android: ${title}`,
        message,
        confirmLabel: 'Activate',
    });
    await writeJson(key, isGranted);
    return isGranted;
}

/** A fake of modules/kiosk-admin. Dialogs replace the system screens, and permissions survive a reload. */
export function createFakeKioskAdmin() {
    const fake = {
        screenOffCount: 0,
        launchesOnBoot: false,
        isAdminActive: () => hasPermission(ADMIN_KEY),
        requestAdmin: (explanation) => requestPermission(ADMIN_KEY, 'device admin app', explanation),
        removeAdmin: () => writeJson(ADMIN_KEY, false),
        async turnScreenOff() {
            if (!(await fake.isAdminActive())) throw new Error('SecurityException: no active admin');
            fake.screenOffCount += 1;
            showToast({ title: 'Simulated Android: screen turned off' });
        },
        canLaunchOnBoot: () => hasPermission(OVERLAY_KEY),
        async openOverlaySettings() {
            await requestPermission(OVERLAY_KEY, 'display over other apps');
        },
        async setLaunchOnBoot(isEnabled) {
            fake.launchesOnBoot = isEnabled;
        },
    };
    return fake;
}
