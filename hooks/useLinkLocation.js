import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import unionBy from 'lodash/unionBy';
import { createLocation } from '../services/api/locations';
import { getServerTimeMs } from '../services/serverClock';
import { showToast } from '../stores/toast';
import { getConnectorLabel } from '../utils/connectorStatus';
import { useClientId } from './useClientId';
import { LOCATIONS_QUERY_KEY } from './useLocations';
import { useServerMutation } from './useServerMutation';

/** A mutation that links a hub location id and shows it. A first location continues to its first panel. */
export function useLinkLocation(hubGrantId) {
    const id = useClientId();
    const queryClient = useQueryClient();
    return useServerMutation({
        mutationFn: (hubLocationId) => createLocation({ id, hubGrantId, hubLocationId }),
        onSuccess(location) {
            const locations = queryClient.setQueryData(LOCATIONS_QUERY_KEY, (cachedLocations) =>
                unionBy(cachedLocations, [location], 'id'),
            );
            router.replace(`/locations/${location.id}`);
            if (locations.length > 1) return;
            showToast({
                tone: 'success',
                title: `${location.name} is linked`,
                message: getConnectorLabel(location, getServerTimeMs()),
            });
            router.push('/panels/new');
        },
    });
}
