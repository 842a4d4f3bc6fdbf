import { screen } from '@testing-library/react-native';
import { createFakeKioskAdmin } from '../../../dev/fakeKioskAdmin';
import { createErrorResponse } from '../../support/fakeApi';
import { buildPanelSummary, CREDENTIALS } from '../../support/fixtures';
import { enterText, pressButton, pressControl } from '../../support/interactions';
import { buildSwitch } from '../../support/panelFixtures';
import { advanceTime, renderApp } from '../../support/renderApp';
import { renderKiosk } from '../../support/renderKiosk';
import { createPanelServer } from '../../support/renderPanel';

const CLAIM_ROUTE = 'POST /pairings/claim';
const CONFIRM_ROUTE = 'POST /pairings/confirm';

async function renderWallDisplay(services) {
    const codes = ['BCD346', 'FGH777'];
    const createPairing = () => {
        const code = codes.shift();
        return { code, secret: `secret-${code}`, confirmUrl: `https://example.test/pair?code=${code}` };
    };
    const api = await renderApp('/sign-in', {
        isSignedIn: false,
        services,
        routes: { 'POST /pairings': createPairing, [CLAIM_ROUTE]: {} },
    });
    await pressButton('Use as a wall display');
    await screen.findByText('BCD 346');
    return api;
}

async function pairDevice(services) {
    createPanelServer([buildSwitch()]);
    const api = await renderWallDisplay(services);
    api.setRoutes({ [CLAIM_ROUTE]: { credentials: CREDENTIALS, startPanelId: 'panel-1' } });
    await screen.findByLabelText('Coffee, Off');
    return api;
}

function renderPairScreen(url, confirmResponse = {}) {
    const panels = [buildPanelSummary(), buildPanelSummary({ id: 'panel-2', name: 'Upstairs' })];
    return renderApp(url, {
        routes: {
            'GET /panels': { items: panels },
            'GET /kiosks': { items: [] },
            [CONFIRM_ROUTE]: confirmResponse,
        },
    });
}

async function renderPairedHome() {
    const server = await renderKiosk({ isPaired: true }, { url: '/locations' });
    await pressButton('Exit kiosk mode');
    await screen.findByLabelText('Show Downstairs');
    return server;
}

test('a confirmed code opens the start panel in kiosk mode, with no account request', async () => {
    const api = await pairDevice();
    expect(screen.getByLabelText('Exit kiosk mode')).toBeOnTheScreen();
    expect(api.getRequests('GET /locations')).toEqual([]);
});

test('a newly paired device opens after a boot', async () => {
    const kioskAdmin = createFakeKioskAdmin();
    await pairDevice({ kioskAdmin });
    expect(kioskAdmin.launchesOnBoot).toBe(true);
});

test('a server outage during pairing is reported', async () => {
    const api = await renderWallDisplay();
    api.setRoutes({ [CLAIM_ROUTE]: () => createErrorResponse(503, 'unavailable') });
    await advanceTime(5_000);
    expect(await screen.findByText("Can't reach server")).toBeOnTheScreen();
});

test('an expired code is replaced', async () => {
    const api = await renderWallDisplay();
    api.setRoutes({
        [CLAIM_ROUTE]: ({ body }) =>
            body.secret === 'secret-BCD346' ? createErrorResponse(410, 'pairingExpired') : {},
    });
    expect(await screen.findByText('FGH 777')).toBeOnTheScreen();
});

test('outside kiosk mode, a paired device has only its panels and kiosk settings', async () => {
    const { api } = await renderPairedHome();
    expect(screen.getByText('Exit PIN')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
    expect(new Set(api.getRequests('.*').map(({ requestKey }) => requestKey))).toEqual(
        new Set(['GET /panels', 'PUT /kiosks/current']),
    );
});

test('a device that is unpaired outside kiosk mode signs out within 5 seconds', async () => {
    const { api } = await renderPairedHome();
    api.setRoutes({ 'GET /panels': () => createErrorResponse(401, 'unauthenticated') });
    await advanceTime(4500);
    await advanceTime(500);
    expect(screen.getByText('Use as a wall display')).toBeOnTheScreen();
});

test('a typed code is normalized, and the first selected panel comes first', async () => {
    const api = await renderPairScreen('/pair');
    await enterText('Pairing code', ' bcd-346');
    await pressControl('checkbox', /Upstairs/);
    await pressControl('checkbox', /Downstairs/);
    await pressControl('radio', 'View only');
    await pressButton('Pair screen');
    expect(api.getRequests(CONFIRM_ROUTE)[0].body).toEqual({
        code: 'BCD346',
        name: 'Wall display',
        role: 'viewer',
        panelIds: ['panel-2', 'panel-1'],
    });
    expect(screen).toHavePathname('/settings/screens');
});

test('pairing needs a panel', async () => {
    const api = await renderPairScreen('/pair?code=BCD346');
    await pressButton('Pair screen');
    expect(screen.getByText('Choose at least one panel.')).toBeOnTheScreen();
    expect(api.getRequests(CONFIRM_ROUTE)).toEqual([]);
});

test('a refused code is explained, and the form keeps its values', async () => {
    await renderPairScreen('/pair?code=BCD346', () => createErrorResponse(410, 'pairingExpired'));
    await pressControl('checkbox', /Upstairs/);
    await pressButton('Pair screen');
    expect(await screen.findByText(/wrong or has expired/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /Upstairs/ })).toBeChecked();
});
