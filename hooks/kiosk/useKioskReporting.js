import { useEffect } from 'react';
import { sendKioskStatus } from '../../stores/kioskStatus';
import { useKioskStore } from '../../stores/kioskStore';
import { usePanelStore } from '../../stores/panelStore';

const REPORT_INTERVAL_MS = 30_000;

// A failure needs no handling, because the next report replaces this one.
function reportStatus() {
    Promise.allSettled([sendKioskStatus()]);
}

/** Reports the kiosk's status periodically, on each change, and when kiosk mode ends. */
export function useKioskReporting() {
    const panelId = useKioskStore((state) => state.panelId);
    const isDimmed = useKioskStore((state) => state.screenState === 'dimmed');
    const adminGranted = useKioskStore((state) => state.config.adminGranted);
    const isLive = usePanelStore((state) => state.connection === 'live');

    useEffect(() => {
        reportStatus();
        const intervalId = setInterval(reportStatus, REPORT_INTERVAL_MS);
        return () => clearInterval(intervalId);
    }, [adminGranted, isDimmed, isLive, panelId]);

    useEffect(() => reportStatus, []);
}
