import createClient from 'openapi-fetch';
import { ApiError, NetworkError } from '../../utils/errors';
import { syncServerClock } from '../serverClock';
import { API_ORIGIN } from './origin';

const REQUEST_TIMEOUT_MS = 20_000;

export const API_BASE_URL = new URL('/api/v1', API_ORIGIN).href;

let authorization = null;

/** @param {{token: string, onRejected: () => void} | null} nextAuthorization */
export function setAuthorization(nextAuthorization) {
    authorization = nextAuthorization;
}

export function getAuthHeaders() {
    return authorization ? { Authorization: `Bearer ${authorization.token}` } : {};
}

/** Throws an ApiError unless `response` has a success status. A 401 also ends the session. */
export async function checkResponse(response) {
    const serverTime = response.headers.get('X-Server-Time');
    if (serverTime) syncServerClock(serverTime);
    if (response.ok) return;

    // A body that is not JSON comes from a proxy or a captive portal, and says nothing about the session.
    const body = await response
        .json()
        .catch(() => ({ code: 'unavailable', message: `status ${response.status} without a JSON body` }));
    if (body.code === 'unauthenticated') authorization?.onRejected();
    throw new ApiError(response.status, body);
}

/** Buffers the body, because `fetch` resolves on the headers and a connection can fail after them. */
async function fetchWithTimeout(request) {
    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
        const response = await fetch(request, { signal: controller.signal });
        const { status, headers } = response;
        return new Response((await response.text()) || null, { status, headers });
    } catch (cause) {
        throw new NetworkError(`${request.method} ${request.url} received no complete response`, { cause });
    } finally {
        clearTimeout(timeoutId);
    }
}

async function sendRequest(request) {
    const requestAuthorization = authorization;
    Object.entries(getAuthHeaders()).forEach(([name, value]) => request.headers.set(name, value));
    const response = await fetchWithTimeout(request);
    // A late response must neither refill a cleared cache nor end the next session.
    if (requestAuthorization !== authorization) {
        throw new ApiError(401, { code: 'unauthenticated', message: 'the session ended during the request' });
    }
    await checkResponse(response);
    if (response.headers.get('Content-Type')?.startsWith('text/html')) {
        throw new NetworkError(`${request.url} returned HTML, as a captive portal does`);
    }
    return response;
}

/**
 * Calls resolve to `{data}`, or reject with an ApiError or a NetworkError.
 * @type {import('openapi-fetch').Client<import('./schema').paths>}
 */
export const client = createClient({ baseUrl: API_BASE_URL, fetch: sendRequest });
