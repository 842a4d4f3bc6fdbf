import omit from 'lodash/omit';

const SESSION_STORAGE_KEY = 'tilelight.session';

/** Returns the Playwright storage state of a browser that is signed in as `user`, or signed out without one. */
export function createStorageState(origin, user) {
    if (!user) return { cookies: [], origins: [] };
    const value = JSON.stringify({ token: user.token, user: omit(user, 'token', 'api') });
    const localStorage = [{ name: SESSION_STORAGE_KEY, value }];
    return { cookies: [], origins: [{ origin, localStorage }] };
}
