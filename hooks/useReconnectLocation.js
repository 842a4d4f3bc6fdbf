import { reconnectLocation } from '../services/api/locations';
import { navigateToTab } from '../services/navigation';
import { useServerMutation } from './useServerMutation';

/** A mutation that takes a location id and replaces its hub authorization with `hubGrantId`. */
export function useReconnectLocation(hubGrantId) {
    return useServerMutation({
        mutationFn: (locationId) => reconnectLocation(locationId, hubGrantId),
        successTitle: 'Location reconnected',
        onSuccess: () => navigateToTab('/locations'),
    });
}
