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

/** Sends this device's switches and state to the server, which accepts or refuses commands by them. */
export async function sendKioskStatus() {
    const batteryStatus = await getBatteryStatus();
    if (useSessionStore.getState().token === null) return;
    const { config, panelId, screenState } = useKioskStore.getState();
    await reportKioskStatus({
        ...batteryStatus,
        panelId: panelId ?? undefined,
        remoteAdmin: config.remoteAdmin,
        jsInterface: config.jsInterface,
        adminGranted: config.adminGranted,
        screenState: screenState === 'dimmed' ? 'dimmed' : 'awake',
    });
}
