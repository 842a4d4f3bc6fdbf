import { dimScreen, showHomePanel } from '../../stores/kioskActions';
import { useKioskConfig, useKioskStore } from '../../stores/kioskStore';
import { usePanelStore } from '../../stores/panelStore';
import { useVerificationStore } from '../../stores/verification';
import { hasActiveAlarm } from '../../utils/kiosk/wakeTriggers';
import { useIsInForeground } from '../useIsInForeground';
import { useTimeout } from '../useTimeout';

const MINUTE_MS = 60_000;
const HOME_PANEL_TIMEOUT_MIN = 2;
// Long enough to read the emailed code on another device.
const VERIFICATION_TIMEOUT_MIN = 10;

/** Calls `onIdle` after `minutes` without activity, unless that is 0. */
function useIdleTimeout(onIdle, minutes) {
    const activityCount = useKioskStore((state) => state.activityCount);
    // Android fires overdue timers on resume, which would turn the screen off as soon as it comes on.
    useTimeout(onIdle, useIsInForeground() ? minutes * MINUTE_MS : 0, activityCount);
}

export function useIdleTimers(turnScreenOff) {
    const { dimMin, screenOffMin, adminGranted } = useKioskConfig();
    const hasAlarm = usePanelStore((state) => hasActiveAlarm(state.devicesById));

    function handleScreenOff() {
        // No timer runs while the screen is off, so the home panel's may never fire.
        showHomePanel();
        turnScreenOff();
    }

    useIdleTimeout(showHomePanel, HOME_PANEL_TIMEOUT_MIN);
    useIdleTimeout(() => useVerificationStore.getState().close(false), VERIFICATION_TIMEOUT_MIN);
    useIdleTimeout(dimScreen, hasAlarm ? 0 : dimMin);
    useIdleTimeout(handleScreenOff, adminGranted && !hasAlarm ? screenOffMin : 0);
}
