import { dimScreen, showHomePanel } from '../../stores/kioskActions';
import { useKioskConfig, useKioskStore } from '../../stores/kioskStore';
import { useTimeout } from '../useTimeout';

const MINUTE_MS = 60_000;
const HOME_PANEL_TIMEOUT_MS = 2 * MINUTE_MS;

export function useIdleTimers(turnScreenOff) {
    const { dimMin, screenOffMin, adminGranted } = useKioskConfig();
    const activityCount = useKioskStore((state) => state.activityCount);

    useTimeout(showHomePanel, HOME_PANEL_TIMEOUT_MS, activityCount);
    useTimeout(dimScreen, dimMin * MINUTE_MS, activityCount);
    useTimeout(
        () => {
            // JavaScript timers stop while the screen is off, so the home panel's timer may never fire.
            showHomePanel();
            turnScreenOff();
        },
        adminGranted ? screenOffMin * MINUTE_MS : 0,
        activityCount,
    );
}
