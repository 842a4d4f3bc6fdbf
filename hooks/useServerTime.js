import { getServerTimeMs } from '../services/serverClock';
import { useCurrentMinute } from './useCurrentMinute';

/** Returns the exact server time in ms, and renders again each minute. */
export function useServerTime() {
    useCurrentMinute();
    return getServerTimeMs();
}
