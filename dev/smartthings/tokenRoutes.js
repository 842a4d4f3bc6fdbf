import { Router } from 'express';

export function createTokenRouter({ hub, registry, registration }) {
    const expectedAuthorization = `Basic ${btoa(`${registration.clientId}:${registration.clientSecret}`)}`;

    // The token endpoint reports the unauthorized mode as invalid_grant, not as 401.
    async function isGrantUsable(grant) {
        if (!grant || hub.getMode(grant.locationId) === 'unauthorized') return false;
        await hub.enforceMode(grant.locationId);
        return true;
    }

    async function exchangeCode({ code, redirect_uri: redirectUri }) {
        const grant = registry.consumeCode(code);
        if (!(await isGrantUsable(grant))) {
            return { error: 'invalid_grant', error_description: `Invalid authorization code: ${code}` };
        }
        if (redirectUri !== grant.redirectUri) return { error: 'redirect_uri_mismatch' };
        return registry.rotateTokens(registry.createInstall(grant));
    }

    async function refreshTokens({ refresh_token: refreshToken }) {
        const install = registry.findByRefreshToken(refreshToken);
        // A concurrent request can rotate the token during the await.
        if (!(await isGrantUsable(install)) || install.refreshToken !== refreshToken) {
            return { error: 'invalid_grant', error_description: `Invalid refresh token: ${refreshToken}` };
        }
        return registry.rotateTokens(install);
    }

    const handlersByGrantType = new Map([
        ['authorization_code', exchangeCode],
        ['refresh_token', refreshTokens],
    ]);

    return Router().post('/oauth/token', async (request, response) => {
        if (request.get('Authorization') !== expectedAuthorization) {
            return response.status(401).json({ error: 'invalid_client' });
        }
        const handleGrant = handlersByGrantType.get(request.body?.grant_type);
        const body = handleGrant ? await handleGrant(request.body) : { error: 'unsupported_grant_type' };
        response.status(body.error ? 400 : 200).json(body);
    });
}
