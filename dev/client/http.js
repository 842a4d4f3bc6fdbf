/**
 * Returns `{get, post, put, patch, delete}`. Each takes `(path, body)`, resolves to the JSON response, and
 * rejects with an error that has `status` and `body` when the status is not 2xx.
 */
export function createJsonClient(baseUrl, headers) {
    const createMethod = (method) => async (path, body) => {
        const response = await fetch(baseUrl + path, {
            method,
            headers: { ...headers, ...(body && { 'Content-Type': 'application/json' }) },
            body: JSON.stringify(body),
        });
        const text = await response.text();
        const json =
            response.headers.get('Content-Type')?.includes('json') && text ? JSON.parse(text) : undefined;
        if (response.ok) return json;
        const error = new Error(`${method} ${path} returned ${response.status}: ${text}`);
        throw Object.assign(error, { status: response.status, body: json });
    };
    return {
        get: createMethod('GET'),
        post: createMethod('POST'),
        put: createMethod('PUT'),
        patch: createMethod('PATCH'),
        delete: createMethod('DELETE'),
    };
}

/** Sends a request that must be answered with a redirect, and returns the redirect's URL. */
export async function fetchRedirectUrl(url, options) {
    const response = await fetch(url, { ...options, redirect: 'manual' });
    const text = await response.text();
    if (!response.headers.has('Location')) {
        throw new Error(`expected a redirect from ${url}, received ${response.status}: ${text}`);
    }
    return new URL(response.headers.get('Location'));
}
