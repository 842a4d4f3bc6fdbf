import keyBy from 'lodash/keyBy';
import { NEW_LOCATION_ID } from '../smartthings/consentPage';
import { fetchRedirectUrl } from './http';

/** Submits the consent form as a browser does. Without `hubLocationId`, the hub creates a location `name`. */
export async function createHubGrant(urls, api, { hubLocationId = NEW_LOCATION_ID, name = '', locationId }) {
    const { consentUrl } = await api.post('/hub/consents', {
        returnUrl: `${urls.app}/locations/link`,
        locationId,
    });
    const callbackUrl = await fetchRedirectUrl(consentUrl, {
        method: 'POST',
        body: new URLSearchParams({ decision: 'allow', locationId: hubLocationId, newLocationName: name }),
    });
    const { searchParams } = await fetchRedirectUrl(callbackUrl);
    if (searchParams.has('error')) throw new Error(`hub consent returned error=${searchParams.get('error')}`);
    return api.post('/hub/grants', { code: searchParams.get('code') });
}

/** Returns `location` with its `devices` by label and its `scenes` by name. */
export async function loadLocationContents(api, location) {
    const devices = await api.get(`/locations/${location.id}/devices`);
    const scenes = await api.get(`/locations/${location.id}/scenes`);
    return { ...location, devices: keyBy(devices.items, 'label'), scenes: keyBy(scenes.items, 'name') };
}

export async function linkLocation(urls, api, consentOptions = {}) {
    const grant = await createHubGrant(urls, api, consentOptions);
    const [{ hubLocationId }] = grant.hubLocations;
    return loadLocationContents(api, await api.post('/locations', { hubGrantId: grant.id, hubLocationId }));
}
