import { createHubGrant, linkLocation, loadLocationContents } from '../client/locations';
import { DEMO_LOCATION } from '../demo/location';

/** Links the demo location, or reconnects it when the database has outlived the simulator's state file. */
export async function seedLocation(urls, { api }) {
    const hubLocationId = DEMO_LOCATION.locationId;
    const { items } = await api.get('/locations');
    const location = items.find((candidate) => candidate.hubLocationId === hubLocationId);
    if (!location) return linkLocation(urls, api, { hubLocationId });

    const grant = await createHubGrant(urls, api, { hubLocationId, locationId: location.id });
    await api.post(`/locations/${location.id}/reconnect`, { hubGrantId: grant.id });
    return loadLocationContents(api, location);
}
