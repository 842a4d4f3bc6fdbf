/** Returns a `refetchInterval` that starts with the first result. Earlier polls would make an error flicker. */
export function createLoadedInterval(intervalMs) {
    return ({ state }) => state.data !== undefined && intervalMs;
}
