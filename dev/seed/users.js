import { signInUser } from '../client/accounts';

export const TEST_USERS = {
    owner: { email: 'owner@example.test', displayName: 'Alex Rivera' },
    member: { email: 'member@example.test', displayName: 'Sam Rivera' },
    viewer: { email: 'viewer@example.test', displayName: 'Jo Bennett' },
};

/** Returns the signed-in test users, under the keys of TEST_USERS. */
export async function seedUsers(urls) {
    const users = {};
    for (const [role, { email, displayName }] of Object.entries(TEST_USERS)) {
        users[role] = await signInUser(urls, { email, deviceName: 'Demo setup' });
        await users[role].api.patch('/me', { displayName });
    }
    return users;
}
