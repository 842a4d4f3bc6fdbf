import { ProtocolError } from './errors';

const RATE_LIMITS = {
    deviceCommand: { limit: 12, windowSec: 60 },
    deviceStatus: { limit: 12, windowSec: 60 },
    locations: { limit: 100, windowSec: 60 },
    rooms: { limit: 50, windowSec: 3600 },
    installedApps: { limit: 60, windowSec: 60 },
    subscriptionCreate: { limit: 40, windowSec: 900 },
    subscriptionOther: { limit: 15, windowSec: 900 },
    scenes: { limit: 50, windowSec: 60 },
};

/** Returns `limitRate(operation)`: a fixed-window middleware per install, and per device or scene in the path. */
export function createRateLimiter(getNow) {
    const windows = new Map();

    return (operation) => (request, response, next) => {
        const { limit, windowSec } = RATE_LIMITS[operation];
        const { deviceId, sceneId } = request.params;
        const key = [operation, response.locals.install.installedAppId, deviceId, sceneId].join('/');
        const nowMs = getNow().getTime();
        if (!windows.has(key) || windows.get(key).endsAtMs <= nowMs) {
            windows.set(key, { endsAtMs: nowMs + windowSec * 1000, requestCount: 0 });
        }

        const requestCount = ++windows.get(key).requestCount;
        const remainingMs = windows.get(key).endsAtMs - nowMs;
        response.set({
            'X-RateLimit-Limit': limit,
            'X-RateLimit-Remaining': Math.max(0, limit - requestCount),
            'X-RateLimit-Reset': Math.ceil(remainingMs / 1000),
        });
        if (requestCount > limit) {
            const message = `attempt ${requestCount} limit ${limit} - retry in ${remainingMs} millis`;
            throw new ProtocolError(429, 'Too many requests', [{ code: 'RateLimit', message, details: [] }]);
        }
        next();
    };
}
