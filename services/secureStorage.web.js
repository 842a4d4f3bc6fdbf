// Browsers have no keychain, so secrets go to the origin's localStorage.
export async function readSecret(key) {
    return localStorage.getItem(key);
}

export async function writeSecret(key, value) {
    localStorage.setItem(key, value);
}

export async function removeSecret(key) {
    localStorage.removeItem(key);
}

/** Calls `listener` when another tab changes `key`. Returns the function that unsubscribes. */
export function subscribeToSecret(key, listener) {
    // The event of localStorage.clear() has a null key.
    const handleStorage = (event) => (event.key ?? key) === key && listener();
    window.addEventListener('storage', handleStorage);
    return () => window.removeEventListener('storage', handleStorage);
}
