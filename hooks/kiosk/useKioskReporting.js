import { useEffect } from 'react';
import { sendKioskStatus } from '../../stores/kioskStatus';
import { useKioskStore } from '../../stores/kioskStore';
import { usePanelStore } from '../../stores/panelStore';

const REPORT_INTERVAL_MS = 30_000;

/** Reports the kiosk's status periodically, on each change, and when kiosk mode ends. */
export function useKioskReporting() {
    const panelId = useKioskStore((state) => state.panelId);
    const isDimmed = useKioskStore((state) => state.screenState === 'dimmed');
    const adminGranted = useKioskStore((state) => state.config.adminGranted);
    const isLive = usePanelStore((state) => state.connection === 'live');

    useEffect(() => {
        sendKioskStatus();
        const intervalId = setInterval(sendKioskStatus, REPORT_INTERVAL_MS);
        return () => clearInterval(intervalId);
    }, [adminGranted, isDimmed, isLive, panelId]);

    useEffect(
        () => () => {
            sendKioskStatus();
        },
        [],
    );
}
