/** Only a browser runs the app in several tabs. */
export function useKioskTabSync() {}
