import { expectNoSeriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';

const activateButton = (page, name) => page.getByRole('button', { name }).press('Enter');

async function scanWhenVisible(page, text) {
    await expect(page.getByText(text)).toBeVisible();
    await expectNoSeriousViolations(page);
}

test('Kiosk Settings, kiosk mode and Screens are accessible by keyboard', async ({ page, createPanel }) => {
    await createPanel(['Floor lamp']);
    await page.goto('/settings/kiosk');
    await activateButton(page, /^Start panel/);
    await scanWhenVisible(page, 'Test panel');
    await page.getByRole('radio', { name: 'Test panel' }).press('Space');
    await activateButton(page, /^Dim when idle/);
    await scanWhenVisible(page, 'Exact time');
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.getByRole('switch', { name: 'Remote admin' }).press('Space');
    await scanWhenVisible(page, 'Exit PIN');

    await activateButton(page, 'Start kiosk mode');
    await scanWhenVisible(page, 'Floor lamp');
    await activateButton(page, 'Exit kiosk mode');
    await page.goto('/settings/screens');
    await scanWhenVisible(page, 'This device');
});

test('both sides of pairing are accessible', async ({ page, createPanel, openPage }) => {
    await createPanel([]);
    await page.goto('/pair');
    await scanWhenVisible(page, 'Test panel');

    const tablet = await openPage(null);
    await tablet.goto('/wall-display');
    await scanWhenVisible(tablet, 'Waiting for your phone');
});

test('Sharing and Activity are accessible by keyboard', async ({ page, openPanel, sharePanel }) => {
    const panel = await openPanel(['Floor lamp']);
    await page.getByRole('button', { name: 'Floor lamp, Off', exact: true }).click();
    await sharePanel(panel, 'viewer');
    await page.goto(`/panels/${panel.id}/share`);
    await scanWhenVisible(page, 'People with access');
    await activateButton(page, /^Access ends/);
    await scanWhenVisible(page, 'In a week');
    await activateButton(page, 'Done');
    await activateButton(page, /^Activity/);
    await scanWhenVisible(page, /Floor lamp/);
});

test('Checkout and an invitation are accessible by keyboard', async ({ page, location }) => {
    await page.goto(`/locations/${location.id}/checkout`);
    await scanWhenVisible(page, '$29.99');

    await page.goto('/invitations/unknown-token');
    await activateButton(page, 'Accept invitation');
    await scanWhenVisible(page, "This link doesn't work");
});
