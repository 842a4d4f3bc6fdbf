import { useIsKioskActive } from '../../stores/kioskStore';
import { useTimeout } from '../useTimeout';

const RETRY_DELAY_MS = 5_000;

/** In kiosk mode, calls an error boundary's `retry` without waiting for a user. */
export function useKioskRecovery(error, retry) {
    useTimeout(retry, useIsKioskActive() ? RETRY_DELAY_MS : 0, error);
}
