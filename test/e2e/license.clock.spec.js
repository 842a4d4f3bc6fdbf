import { expect, test, urls } from './support/fixtures';

const DAY_SEC = 24 * 60 * 60;
const TRIAL_SEC = 14 * DAY_SEC;

/** Pays on the open Checkout, with the fake Billing in `mode`. */
async function buyLicense(page, mode = 'normal') {
    await page.getByText('$29.99').waitFor();
    await page.evaluate((billingMode) => globalThis.fakeBilling.setMode(billingMode), mode);
    await page.getByRole('button', { name: 'Buy license' }).click();
}

test('an open panel becomes read-only when its trial ends', async ({ page, openPanel, hub, clock }) => {
    await openPanel(['Floor lamp']);
    const tile = page.getByRole('button', { name: 'Floor lamp, Off' });
    await expect(tile).toBeEnabled();

    await clock.advanceTime(TRIAL_SEC);
    await expect(page.getByText('License needed')).toBeVisible();
    await page.reload();
    await expect(page.getByText('License needed')).toBeVisible();
    await tile.click({ force: true });

    await expect(tile).toBeDisabled();
    expect(await hub.listCommands()).toEqual([]);
});

test('paying licenses an expired location for 365 days', async ({ page, request, user, location, clock }) => {
    await clock.advanceTime(TRIAL_SEC);
    await page.goto('/locations');
    await expect(page.getByText('License needed')).toBeVisible();
    await page.getByRole('button', { name: 'Buy license' }).click();

    await buyLicense(page);

    await expect(page).toHaveURL('/locations');
    const endsAt = new Date((await user.api.get(`/locations/${location.id}`)).licenseEndsAt);
    const serverTime = new Date((await request.get(`${urls.api}/api/v1/me`)).headers()['x-server-time']);
    expect((endsAt - serverTime) / 1000 / DAY_SEC).toBeCloseTo(365);
    const expectedDate = endsAt.toLocaleDateString('en-US', { dateStyle: 'medium' });
    await expect(page.getByRole('main').getByText(`Licensed until ${expectedDate}`)).toBeVisible();
});

test('paying brings a panel that is open elsewhere up to date', async ({
    page,
    openPage,
    openPanel,
    user,
    location,
    hub,
    clock,
}) => {
    await clock.advanceTime(TRIAL_SEC);
    await openPanel(['Patio door']);
    const kioskPage = await openPage(user);
    await kioskPage.goto(page.url());
    await hub.emitEvent(location.devices['Patio door'], {
        capability: 'contactSensor',
        attribute: 'contact',
        value: 'open',
    });
    await expect(kioskPage.getByRole('button', { name: 'Patio door, Closed' })).toBeVisible();

    await page.getByRole('button', { name: 'Buy license' }).click();
    await buyLicense(page);

    await expect(page).toHaveURL('/locations');
    await expect(kioskPage.getByText('License needed')).toBeHidden();
    await expect(kioskPage.getByRole('button', { name: 'Patio door, Open' })).toBeVisible();
});

test('a refused purchase leaves the location expired', async ({ page, user, location, clock }) => {
    await clock.advanceTime(TRIAL_SEC);
    await page.goto(`/locations/${location.id}/checkout`);

    await buyLicense(page, 'refused');

    await expect(page.getByText("We couldn't confirm this purchase")).toBeVisible();
    await expect(page.getByText('License needed')).toBeVisible();
    expect(await user.api.get(`/locations/${location.id}`)).toMatchObject({ connectorState: 'expired' });
});

test('a purchase interrupted before verification completes at the next start', async ({
    page,
    location,
    clock,
}) => {
    await clock.advanceTime(TRIAL_SEC);
    await page.route('**/licenses/verify', (route) => route.abort());
    await page.goto(`/locations/${location.id}/checkout`);
    await buyLicense(page);
    await expect(page.getByText('Confirming…')).toBeVisible();
    await page.goto('about:blank');
    await page.unrouteAll();

    await page.goto('/locations');

    await expect(page.getByRole('main').getByText('Licensed until')).toBeVisible();
});
