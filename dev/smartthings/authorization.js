import { ProtocolError } from './errors';

/** Returns a middleware that puts the bearer token's install in `response.locals.install`. */
export function authenticateInstall(registry) {
    return (request, response, next) => {
        const accessToken = request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
        response.locals.install = registry.findByAccessToken(accessToken);
        if (!response.locals.install) throw new ProtocolError(401, 'access token is invalid or expired');
        next();
    };
}

export function requireScope(scope) {
    return (request, response, next) => {
        if (!response.locals.install.scope.split(' ').includes(scope)) {
            throw new ProtocolError(403, `access token lacks scope ${scope}`);
        }
        next();
    };
}

export function assertLocationAccess(install, locationId) {
    if (locationId !== install.locationId) {
        throw new ProtocolError(403, `access token does not cover location ${locationId}`);
    }
}
