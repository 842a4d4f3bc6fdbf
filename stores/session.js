import { create } from 'zustand';
import { deleteCurrentUser } from '../services/api/account';
import { deleteCurrentSession } from '../services/api/auth';
import { setAuthorization } from '../services/api/client';
import { queryClient, restoreQueries } from '../services/queryClient';
import { readSecret, removeSecret, subscribeToSecret, writeSecret } from '../services/secureStorage';
import { clearStorage } from '../services/storage';

export const SESSION_STORAGE_KEY = 'tilelight.session';

const signOutListeners = new Set();

export const useSessionStore = create(() => ({ isRestored: false, token: null, user: null }));

/**
 * Registers `listener` to reset another store's user data when the session ends. A module is evaluated at
 * its first use, so the listener of a store that this launch has not used is not called.
 */
export function onSignOut(listener) {
    signOutListeners.add(listener);
}

function applyCredentials({ token, user }) {
    setAuthorization({ token, onRejected: clearSession });
    useSessionStore.setState({ token, user });
}

/** Loads the stored session without a request, so the app also starts offline. */
export async function restoreSession() {
    try {
        const credentials = JSON.parse(await readSecret(SESSION_STORAGE_KEY));
        if (credentials) {
            applyCredentials(credentials);
            await restoreQueries();
        }
    } catch (error) {
        console.warn(`restore secret ${SESSION_STORAGE_KEY}`, error);
    } finally {
        useSessionStore.setState({ isRestored: true });
    }
}

/** @param {import('../services/api/schema').components['schemas']['Credentials']} credentials */
export async function startSession(credentials) {
    await writeSecret(SESSION_STORAGE_KEY, JSON.stringify(credentials));
    applyCredentials(credentials);
}

function resetSessionState() {
    setAuthorization(null);
    useSessionStore.setState({ token: null, user: null });
    signOutListeners.forEach((listener) => listener());
    queryClient.clear();
}

/**
 * Ends the session when another browser tab removes or replaces the stored one. Storage is left as it is,
 * because it may already hold the next session. Returns the function that unsubscribes.
 */
export function monitorStoredSession() {
    return subscribeToSecret(SESSION_STORAGE_KEY, () => {
        if (useSessionStore.getState().token !== null) resetSessionState();
    });
}

/** Removes the token and all cached user data from this device. */
export async function clearSession() {
    resetSessionState();
    await Promise.all([removeSecret(SESSION_STORAGE_KEY), clearStorage()]);
}

/** Clears this device even when the server cannot be reached to revoke the session. */
export async function signOut() {
    await Promise.allSettled([deleteCurrentSession()]);
    await clearSession();
}

export async function deleteAccount() {
    await deleteCurrentUser();
    await clearSession();
}
