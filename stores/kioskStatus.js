import { BatteryState, getPowerStateAsync } from 'expo-battery';
import { reportKioskStatus } from '../services/api/kiosks';
import { useKioskStore } from './kioskStore';
import { useSessionStore } from './session';

async function getBatteryStatus() {
    const { batteryLevel, batteryState } = await getPowerStateAsync();
    // batteryLevel is -1 where the platform does not report it.
    if (batteryLevel < 0) return {};
    return {
        batteryPercent: Math.round(batteryLevel * 100),
        isCharging: batteryState === BatteryState.CHARGING || batteryState === BatteryState.FULL,
    };
}

/** Reports this device's switches and state. It never rejects: the next report replaces a failed one. */
export async function sendKioskStatus() {
    const [{ value: batteryStatus }] = await Promise.allSettled([getBatteryStatus()]);
    if (useSessionStore.getState().token === null) return;
    const { config, panelId, screenState } = useKioskStore.getState();
    const status = {
        ...batteryStatus,
        panelId: panelId ?? undefined,
        remoteAdmin: config.remoteAdmin,
        jsInterface: config.jsInterface,
        adminGranted: config.adminGranted,
        screenState: screenState === 'dimmed' ? 'dimmed' : 'awake',
    };
    await Promise.allSettled([reportKioskStatus(status)]);
}
