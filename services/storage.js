import AsyncStorage from '@react-native-async-storage/async-storage';

/** Resolves to the stored value, or to null if `key` is absent or unreadable. */
export async function readJson(key) {
    try {
        return JSON.parse(await AsyncStorage.getItem(key));
    } catch (error) {
        console.warn(`read storage key ${key}`, error);
        return null;
    }
}

/** Never rejects: a full disk must not break the screen whose data is being cached. */
export async function writeJson(key, value) {
    try {
        await AsyncStorage.setItem(key, JSON.stringify(value));
    } catch (error) {
        console.warn(`write storage key ${key}`, error);
    }
}

export function removeItem(key) {
    return AsyncStorage.removeItem(key);
}

export async function clearStorage() {
    // AsyncStorage.clear() rejects on iOS when nothing has been stored.
    await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
}
