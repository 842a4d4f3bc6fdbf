import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { buildLocation } from '../demo/location';
import { NEW_LOCATION_ID, renderConsentPage, SCOPE_DESCRIPTIONS } from './consentPage';
import { ProtocolError } from './errors';

const NEW_LOCATION_NAMES = ['Lake Cabin', 'Harbor Loft', 'Orchard House', 'Beach Cottage', 'Hillside Villa'];

function findUnusedName(locations) {
    const isUnused = (name) => locations.every((location) => location.name !== name);
    return NEW_LOCATION_NAMES.find(isUnused) ?? `${locations.length} Cedar Lane`;
}

function redirectToClient({ query }, response, parameters) {
    response.redirect(
        `${query.redirect_uri}?${new URLSearchParams({ ...parameters, state: query.state ?? '' })}`,
    );
}

export function createConsentRouter({ hub, registry, registration }) {
    function validateAuthorization(request, response, next) {
        const { client_id: clientId, redirect_uri: redirectUri, response_type: responseType } = request.query;
        if (clientId !== registration.clientId) throw new ProtocolError(400, `unknown client_id ${clientId}`);
        if (redirectUri !== registration.redirectUri) {
            throw new ProtocolError(400, `redirect_uri ${redirectUri} is not ${registration.redirectUri}`);
        }
        if (responseType !== 'code') {
            return redirectToClient(request, response, { error: 'unsupported_response_type' });
        }
        response.locals.scopes = String(request.query.scope).split(' ');
        if (!response.locals.scopes.every((scope) => Object.hasOwn(SCOPE_DESCRIPTIONS, scope))) {
            return redirectToClient(request, response, { error: 'invalid_scope' });
        }
        next();
    }

    function sendConsentPage(request, response) {
        const locations = hub.locations.map(({ locationId, name }) => ({
            locationId,
            name,
            isLinked: registry.listByLocation(locationId).length > 0,
        }));
        const { scopes } = response.locals;
        response.send(renderConsentPage({ locations, newLocationName: findUnusedName(locations), scopes }));
    }

    // The unlinked location is created on Allow, so concurrent consents never share one.
    function resolveLocation({ locationId, newLocationName }) {
        if (locationId !== NEW_LOCATION_ID) return hub.getLocation(locationId);
        const name = newLocationName || findUnusedName(hub.locations);
        const location = buildLocation({ locationId: randomUUID(), name }, hub.getNow());
        hub.locations.push(location);
        return location;
    }

    function handleDecision(request, response) {
        if (request.body?.decision !== 'allow') {
            return redirectToClient(request, response, { error: 'access_denied' });
        }
        const code = registry.issueCode({
            locationId: resolveLocation(request.body).locationId,
            scope: request.query.scope,
            redirectUri: request.query.redirect_uri,
        });
        redirectToClient(request, response, { code });
    }

    const router = Router();
    router.route('/oauth/authorize').all(validateAuthorization).get(sendConsentPage).post(handleDecision);
    return router;
}
