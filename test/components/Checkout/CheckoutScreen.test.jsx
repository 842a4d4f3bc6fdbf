import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { createFakeBilling } from '../../../dev/fakeBilling';
import { createErrorResponse, failWithNetworkError } from '../../support/fakeApi';
import { createLicenseServer, LICENSED_LABEL, VERIFY_ROUTE } from '../../support/licenseServer';
import { pressButton } from '../../support/interactions';
import { advanceTime, renderApp } from '../../support/renderApp';

const CHECKOUT_PATH = '/locations/location-1/checkout';

let billing;
let server;

beforeEach(() => {
    billing = createFakeBilling();
    server = createLicenseServer();
});

async function renderCheckout({ mode = 'normal', routes, url = CHECKOUT_PATH } = {}) {
    billing.setMode(mode);
    const api = await renderApp(url, { routes: { ...server.routes, ...routes }, services: { billing } });
    await advanceTime(100);
    await advanceTime(100);
    return api;
}

test('a purchase from Locations returns there with the location licensed', async () => {
    await renderCheckout({ url: '/locations' });
    await pressButton('Buy license');
    await screen.findByText('$29.99');

    await pressButton('Buy license');

    expect(routerScreen).toHavePathname('/locations');
    expect(screen.getAllByText(LICENSED_LABEL)).not.toHaveLength(0);
    expect(screen.queryByText('License needed')).toBeNull();
});

test("a purchase carries the location's purchaseRef and is finished once verified", async () => {
    const api = await renderCheckout();

    await pressButton('Buy license');

    expect(api.getRequests(VERIFY_ROUTE).map(({ body }) => body)).toEqual([
        { platform: Platform.OS, receipt: expect.stringContaining(server.location.purchaseRef) },
    ]);
    expect(await billing.restore()).toEqual([]);
});

test('a double tap buys one license', async () => {
    const api = await renderCheckout();
    const button = screen.getByRole('button', { name: 'Buy license' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(100);

    expect(api.getRequests(VERIFY_ROUTE)).toHaveLength(1);
});

test('a renewal offers 365 days after the current license', async () => {
    server.grantLicense();

    await renderCheckout();

    expect(screen.getByText('Licensed until Jun 15, 2100')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Renew license' })).toBeEnabled();
});

test.each([
    ['canceled', /Purchase canceled/],
    ['failed', /The store couldn't complete that/],
    ['refused', /We couldn't confirm this purchase/],
])('a %s purchase leaves the location expired', async (mode, expectedMessage) => {
    await renderCheckout({ mode });

    await pressButton('Buy license');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByText('License needed')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy license' })).toBeEnabled();
});

test("another account's purchase stays unfinished", async () => {
    await renderCheckout({
        routes: { [VERIFY_ROUTE]: () => createErrorResponse(422, 'receiptWrongAccount') },
    });

    await pressButton('Buy license');

    expect(screen.getByText(/different Tilelight account/)).toBeOnTheScreen();
    expect(await billing.restore()).toHaveLength(1);
});

test.each([
    ['the store is pending', { state: 'pending' }],
    ['the server is unreachable', failWithNetworkError],
    ['the server is rate limiting', () => createErrorResponse(429, 'rateLimited')],
])('shows Confirming and polls while %s', async (_condition, verifyRoute) => {
    const api = await renderCheckout({ routes: { [VERIFY_ROUTE]: verifyRoute } });
    await pressButton('Buy license');
    await advanceTime(120_000);
    expect(screen.getByText('Confirming…')).toBeOnTheScreen();
    expect(await billing.restore()).toHaveLength(1);

    api.setRoutes(server.routes);
    await advanceTime(30_000);

    expect(routerScreen).toHavePathname('/locations');
});

test('a deferred purchase completes when it is approved', async () => {
    await renderCheckout({ mode: 'deferred' });
    await pressButton('Buy license');
    expect(screen.getByText(/Waiting for approval/)).toBeOnTheScreen();

    await advanceTime(5000);

    expect(await screen.findByText("You're all set")).toBeOnTheScreen();
});

test('Restore completes an unfinished purchase despite a refused one', async () => {
    await renderCheckout({ mode: 'refused' });
    await billing.purchase(server.location.purchaseRef);
    billing.setMode('normal');
    await billing.purchase(server.location.purchaseRef);

    await pressButton('Restore purchase');

    expect(routerScreen).toHavePathname('/locations');
});

test('Restore reports that no purchase is unfinished', async () => {
    await renderCheckout();

    await pressButton('Restore purchase');

    expect(screen.getByText(/Nothing to restore/)).toBeOnTheScreen();
});

test('a platform that cannot buy says where to, and updates when the license arrives', async () => {
    await renderCheckout({ mode: 'unsupported' });
    expect(screen.getByText('Buy on an iPhone or iPad')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Buy license' })).toBeNull();

    server.grantLicense();
    await advanceTime(5000);

    expect(await screen.findByText(LICENSED_LABEL)).toBeOnTheScreen();
});

test('a price that failed to load can be retried', async () => {
    await renderCheckout({ mode: 'unreachable' });
    expect(screen.getByRole('button', { name: 'Buy license' })).toBeDisabled();

    billing.setMode('normal');
    await pressButton('Try again');

    expect(screen.getByText('$29.99')).toBeOnTheScreen();
});

test('buying is disabled while offline', async () => {
    await renderCheckout();

    act(() => onlineManager.setOnline(false));

    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy license' })).toBeDisabled();
});

test('an unknown location offers no purchase', async () => {
    await renderCheckout({ url: '/locations/unknown/checkout' });

    expect(screen.getByText('Location not found')).toBeOnTheScreen();
});

test('a location that failed to load can be retried', async () => {
    const api = await renderCheckout({ routes: { 'GET /locations': failWithNetworkError } });
    await screen.findByText("Can't reach server");

    api.setRoutes(server.routes);
    await pressButton('Try again');

    expect(await screen.findByText('$29.99')).toBeOnTheScreen();
});
