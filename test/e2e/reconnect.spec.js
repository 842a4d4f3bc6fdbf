import { createFakeReceipt } from '../../dev/fakeReceipt';
import { NEW_LOCATION_ID } from '../../dev/smartthings/consentPage';
import { expect, test } from './support/fixtures';

async function allowConsent(page, hubLocationId) {
    await page.locator(`input[value="${hubLocationId}"]`).check();
    await page.getByRole('button', { name: 'Allow' }).click();
}

test('Reconnect refuses a different home, then keeps the panel and the license', async ({
    page,
    openPanel,
    user,
    location,
    hub,
}) => {
    const { endsAt } = await user.api.post('/licenses/verify', {
        platform: 'web',
        receipt: createFakeReceipt({ id: location.id, purchaseRef: location.purchaseRef }),
    });
    const panel = await openPanel(['Floor lamp']);
    const tile = page.getByRole('button', { name: 'Floor lamp, Off' });
    await hub.setMode('unauthorized');
    await tile.click();
    await expect(page.getByText('SmartThings connection lost')).toBeVisible();
    await hub.setMode('normal');

    await page.getByRole('button', { name: 'Reconnect' }).click();
    await allowConsent(page, NEW_LOCATION_ID);
    await expect(page.getByText("That's a different home")).toBeVisible();
    await page.getByRole('button', { name: 'Try again' }).click();
    await allowConsent(page, location.hubLocationId);

    await expect(page.getByRole('main').getByText('Licensed until')).toBeVisible();
    expect(await user.api.get(`/locations/${location.id}`)).toMatchObject({ licenseEndsAt: endsAt });
    await page.goto(`/panels/${panel.id}`);
    await tile.click();
    await expect(page.getByRole('button', { name: 'Floor lamp, On' })).toHaveAttribute('aria-busy', 'false');
});
