import { expect, test } from './support/fixtures';

const LINK_BUTTON_NAMES = ['Add location', 'Allow', 'Link location'];

async function pressButtons(page, names) {
    for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

test.beforeEach(({ page }) => page.goto('/'));

test('a new account opens on the empty Locations screen', async ({ page }) => {
    await expect(page.getByText('No location linked yet')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Add location' })).toBeVisible();
});

test('linking a hub location starts a 14-day trial and lists its devices', async ({ page }) => {
    await pressButtons(page, LINK_BUTTON_NAMES);
    await expect(page).toHaveURL('/panels/new');
    await pressButtons(page, ['Back']);

    await expect(page.getByRole('main').getByText('Trial, 14 days left')).toBeVisible();
    await page.getByRole('searchbox').fill('floor lamp');
    await expect(page.getByText('Floor lamp')).toBeVisible();
});

test('a new account reaches a live generated panel in four taps', async ({ page }) => {
    await pressButtons(page, [...LINK_BUTTON_NAMES, 'Create']);

    // A lock shows its new state only after the hub has confirmed it.
    await page.getByRole('button', { name: /^Front door.*Locked/ }).click();
    await pressButtons(page, ['Unlock']);
    await expect(page.getByRole('button', { name: /^Front door.*Unlocked/ })).toBeVisible();
});
