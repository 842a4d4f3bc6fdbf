import { act, screen } from '@testing-library/react-native';
import { createFakeBilling } from '../../dev/fakeBilling';
import { clearSession } from '../../stores/session';
import { createLicenseServer, VERIFY_ROUTE } from '../support/licenseServer';
import { advanceTime, renderApp } from '../support/renderApp';

async function startWithUnfinishedPurchase({ url = '/locations', licenseState, isSignedIn } = {}) {
    const billing = createFakeBilling();
    const { routes, location } = createLicenseServer();
    if (licenseState) routes[VERIFY_ROUTE] = { state: licenseState };
    await billing.purchase(location.purchaseRef);
    const api = await renderApp(url, { routes, services: { billing }, isSignedIn });
    await advanceTime(100);
    return { api, billing };
}

test('an interrupted purchase completes at the next start', async () => {
    const { billing } = await startWithUnfinishedPurchase();

    expect(await screen.findByText('Purchase complete')).toBeOnTheScreen();
    expect(screen.queryByText('License needed')).toBeNull();
    expect(await billing.restore()).toEqual([]);
});

test('a refunded purchase is finished without an announcement', async () => {
    const { billing } = await startWithUnfinishedPurchase({ licenseState: 'refunded' });

    expect(screen.queryByText('Purchase complete')).toBeNull();
    expect(await billing.restore()).toEqual([]);
});

test('Checkout offers no second purchase while an interrupted one is pending', async () => {
    await startWithUnfinishedPurchase({ url: '/locations/location-1/checkout', licenseState: 'pending' });

    expect(await screen.findByText('Confirming…')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Buy license' })).toBeNull();
});

test('no receipt is sent while signed out', async () => {
    const { api } = await startWithUnfinishedPurchase({ isSignedIn: false });

    expect(api.getRequests(VERIFY_ROUTE)).toEqual([]);
});

test('signing out stops the polling', async () => {
    const { api } = await startWithUnfinishedPurchase({ licenseState: 'pending' });

    await act(clearSession);
    await advanceTime(60_000);

    expect(api.getRequests(VERIFY_ROUTE)).toHaveLength(1);
});
