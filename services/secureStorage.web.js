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
