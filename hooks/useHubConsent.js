import { useMutation } from '@tanstack/react-query';
import * as Linking from 'expo-linking';
import { createHubConsent } from '../services/api/locations';
import { showErrorToast } from '../stores/toast';

/**
 * Opens the hub's consent page, which returns to /locations/link. With `locationId` the consent
 * reconnects that location. Nothing waits for the return, so an abandoned consent needs no cleanup.
 */
export function useHubConsent(locationId) {
    const { mutate, isPending } = useMutation({
        async mutationFn() {
            const returnUrl = Linking.createURL('locations/link');
            const { consentUrl } = await createHubConsent({ returnUrl, locationId });
            await Linking.openURL(consentUrl);
        },
        onError: (error) => showErrorToast(error, "Couldn't open SmartThings"),
    });
    return { openConsent: () => mutate(), isOpening: isPending };
}
