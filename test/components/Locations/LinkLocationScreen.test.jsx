import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createErrorResponse } from '../../support/fakeApi';
import { buildLocation } from '../../support/fixtures';
import { pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const CONSENT_URL = 'https://hub.example.test/consent';
const RETURN_URL = '/locations/link?code=one-time-code';
const GRANT = {
    id: 'grant-1',
    hubLocations: [
        { hubLocationId: 'hub-studio', name: 'Studio', isLinked: true },
        { hubLocationId: 'hub-cabin', name: 'Cabin', isLinked: false },
        { hubLocationId: 'hub-location-1', name: 'Maple Street', isLinked: false },
    ],
};
const RECONNECT_GRANT = { ...GRANT, locationId: 'location-1' };

test.each([
    ['Add location', [], undefined],
    ['Reconnect', [buildLocation({ connectorState: 'unauthorized' })], 'location-1'],
])('"%s" opens the consent page and stays usable if that is abandoned', async (label, items, locationId) => {
    const api = await renderApp('/locations', {
        routes: { 'GET /locations': { items }, 'POST /hub/consents': { consentUrl: CONSENT_URL } },
    });

    await pressButton(label);

    const [{ body }] = api.getRequests('POST /hub/consents');
    expect(body).toEqual({ returnUrl: expect.stringMatching(/:\/\/locations\/link$/), locationId });
    expect(Linking.openURL).toHaveBeenLastCalledWith(CONSENT_URL);
    expect(await screen.findByRole('button', { name: label, busy: false })).toBeEnabled();
});

test('a first location is linked with one redemption, and leads to its first panel', async () => {
    const api = await renderApp(RETURN_URL, {
        routes: {
            'POST /hub/grants': GRANT,
            'POST /locations': buildLocation(),
            'GET /locations/:id/devices': { items: [] },
        },
    });
    await pressControl('radio', 'Maple Street');
    api.setRoutes({ 'GET /locations': { items: [buildLocation()] } });

    await pressButton('Link location');

    expect(await screen.findByText('Trial, 14 days left')).toBeOnTheScreen();
    expect(api.getRequests('POST /locations')).toMatchObject([
        { body: { hubGrantId: 'grant-1', hubLocationId: 'hub-location-1' } },
    ]);
    expect(api.getRequests('POST /hub/grants')).toHaveLength(1);
    expect(screen).toHavePathname('/panels/new');
});

test('an already linked hub location cannot be picked', async () => {
    await renderApp(RETURN_URL, { routes: { 'POST /hub/grants': GRANT } });

    expect(await screen.findByRole('radio', { name: /Studio/ })).toBeDisabled();
    expect(screen.getByRole('radio', { name: 'Cabin' })).toBeChecked();
});

test('a grant for an existing location reconnects it without a choice', async () => {
    const api = await renderApp(RETURN_URL, {
        routes: { 'POST /hub/grants': RECONNECT_GRANT, 'POST /locations/:id/reconnect': buildLocation() },
    });

    expect(await screen.findByText('Location reconnected')).toBeOnTheScreen();
    expect(api.getRequests('POST /locations/location-1/reconnect')).toMatchObject([
        { body: { hubGrantId: 'grant-1' } },
    ]);
    expect(screen).toHavePathname('/locations');
});

test.each([
    ["Access wasn't allowed", '/locations/link?error=denied', {}],
    ['This link has expired', '/locations/link?error=expired', {}],
    ["Couldn't link SmartThings", '/locations/link', {}],
    [
        'This link has expired',
        RETURN_URL,
        { 'POST /hub/grants': () => createErrorResponse(410, 'consentExpired') },
    ],
    [
        "That's a different home",
        RETURN_URL,
        {
            'POST /hub/grants': RECONNECT_GRANT,
            'POST /locations/:id/reconnect': () => createErrorResponse(409, 'locationMismatch'),
        },
    ],
])('"%s" is shown with a retry at %s', async (expectedTitle, url, routes) => {
    await renderApp(url, { routes });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});
