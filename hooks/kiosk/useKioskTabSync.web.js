import { useEffect } from 'react';
import { applyStoredKioskConfig } from '../../stores/kioskStore';

// A page in the back/forward cache receives no storage events, so it catches up on pageshow.
const EVENT_NAMES = ['storage', 'pageshow'];

/** Keeps the kiosk config, with its exit PIN and lockout, the same in all tabs of this browser. */
export function useKioskTabSync() {
    useEffect(() => {
        EVENT_NAMES.forEach((name) => window.addEventListener(name, applyStoredKioskConfig));
        return () => EVENT_NAMES.forEach((name) => window.removeEventListener(name, applyStoredKioskConfig));
    }, []);
}
