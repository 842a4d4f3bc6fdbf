import { createApiClient } from '../client/accounts';
import { seedHistory } from './history';
import { seedLocation } from './location';
import { seedPanels } from './panels';
import { seedUsers } from './users';

async function isSessionValid(urls, token) {
    try {
        await createApiClient(urls, token).get('/me');
        return true;
    } catch (error) {
        if (error.status === 401) return false;
        throw error;
    }
}

/** Creates the demo through the public API, unless this database already has it. */
export async function seedDemo(urls, state) {
    // The last seed's session is valid only in the database that it seeded.
    if (await isSessionValid(urls, state.seedToken)) return;

    const users = await seedUsers(urls);
    const location = await seedLocation(urls, users.owner);
    if (location.panelCount === 0) {
        await seedPanels(users.owner, location);
        await seedHistory(urls, location);
    }
    state.seedToken = users.owner.token;
}
