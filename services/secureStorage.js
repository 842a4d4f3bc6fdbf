import * as SecureStore from 'expo-secure-store';

// Keeps secrets out of backups, and readable when a kiosk starts behind the lock screen.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readSecret(key) {
    return SecureStore.getItemAsync(key, OPTIONS);
}

export function writeSecret(key, value) {
    return SecureStore.setItemAsync(key, value, OPTIONS);
}

export function removeSecret(key) {
    return SecureStore.deleteItemAsync(key, OPTIONS);
}

/** Only this process writes the app's keychain, so there is no external change to report. */
export function subscribeToSecret() {
    return () => {};
}
