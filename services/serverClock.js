let offsetMs = 0;

/** Records the difference between `serverTime` (RFC 3339) and the device clock. */
export function syncServerClock(serverTime) {
    offsetMs = Date.parse(serverTime) - Date.now();
}

/** Trials and lockouts follow the server clock, because a device clock can be wrong. */
export function getServerTimeMs() {
    return Date.now() + offsetMs;
}
