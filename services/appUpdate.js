/** Native apps are updated by their store, not by the server. */
export async function reloadOutdatedApp() {}
