import { createApiClient } from '../client/accounts';
import { seedHistory } from './history';
import { seedLicense } from './license';
import { seedLocation } from './location';
import { updateMediaOrigin } from './media';
import { seedPanels } from './panels';
import { seedShares } from './shares';
import { seedUsers } from './users';

async function isSessionValid(api) {
    try {
        await api.get('/me');
        return true;
    } catch (error) {
        if (error.status === 401) return false;
        throw error;
    }
}

async function createDemo(urls, users) {
    const location = await seedLocation(urls, users.owner);
    if (location.panelCount > 0) return;
    await seedLicense(users.owner, location);
    await seedHistory(urls, location);
    const panels = await seedPanels(urls, users.owner, location);
    await seedShares(urls, users, panels);
}

/** Creates the demo through the public API, unless this database already has it. */
export async function seedDemo(urls, state) {
    // The last seed's session is valid only in the database that it seeded.
    if (!(await isSessionValid(createApiClient(urls, state.seedToken)))) {
        const users = await seedUsers(urls);
        await createDemo(urls, users);
        state.seedToken = users.owner.token;
    }
    if (state.mediaOrigin && state.mediaOrigin !== urls.fakes) {
        await updateMediaOrigin(createApiClient(urls, state.seedToken), state.mediaOrigin, urls.fakes);
    }
    state.mediaOrigin = urls.fakes;
}
