const BASE_PATH = '/api/v1';

export function createErrorResponse(status, code, details = {}) {
    return Response.json({ code, message: code, ...details }, { status });
}

/** A route handler that fails as `fetch` does when no response arrives. */
export function failWithNetworkError() {
    throw new TypeError('Network request failed');
}

function matchRoute(routeKey, requestKey) {
    const pattern = new RegExp(`^${routeKey.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    return pattern.exec(requestKey);
}

function toResponse(result) {
    if (result == null) return new Response(null, { status: 204 });
    return result instanceof Response ? result : Response.json(result);
}

/**
 * Replaces `fetch` with a fake of the HTTP API. A key of `initialRoutes` is "METHOD /path/:param". Its
 * value is a JSON body, null for 204, or a function from `{params, query, body, headers}` to one of
 * those or to a Response. Any other request receives 404.
 */
export function installFakeApi(initialRoutes = {}) {
    const routes = { ...initialRoutes };
    const requests = [];

    global.fetch = async (request) => {
        const url = new URL(request.url);
        const requestKey = `${request.method} ${url.pathname.slice(BASE_PATH.length)}`;
        const routeKey = Object.keys(routes).find((key) => matchRoute(key, requestKey));
        const bodyText = await request.text();
        const parsedRequest = {
            requestKey,
            params: { ...(routeKey && matchRoute(routeKey, requestKey).groups) },
            query: Object.fromEntries(url.searchParams),
            body: bodyText ? JSON.parse(bodyText) : undefined,
            headers: request.headers,
        };
        requests.push(parsedRequest);
        if (!routeKey) return createErrorResponse(404, 'notFound');
        const route = routes[routeKey];
        return toResponse(typeof route === 'function' ? await route(parsedRequest) : route);
    };

    return {
        setRoutes: (nextRoutes) => Object.assign(routes, nextRoutes),
        getRequests: (routeKey) => requests.filter(({ requestKey }) => matchRoute(routeKey, requestKey)),
    };
}
