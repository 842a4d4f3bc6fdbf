import { expectNoSeriousViolations } from './support/accessibility';
import { createEmailAddress, expect, test } from './support/fixtures';

const pressWithKeyboard = (page, name) => page.getByRole('button', { name }).press('Enter');

async function scanAfterText(page, text) {
    await expect(page.getByText(text).first()).toBeVisible();
    await expectNoSeriousViolations(page);
}

test.describe('signed out', () => {
    test.use({ isSignedIn: false });

    test('both steps of Sign in are accessible', async ({ page }) => {
        await page.goto('/');
        await pressWithKeyboard(page, 'Email me a code');
        await scanAfterText(page, 'Enter your email address.');

        await page.keyboard.type(`${createEmailAddress()}\n`);
        await scanAfterText(page, 'Check your email');
    });
});

test('linking a location is accessible', async ({ page }) => {
    await page.goto('/locations');
    await scanAfterText(page, 'No location linked yet');

    await pressWithKeyboard(page, 'Add location');
    await pressWithKeyboard(page, /^Allow$/);
    await scanAfterText(page, 'Which home do you want to link?');
});

test('a location, its devices and its menu are accessible', async ({ page, location }) => {
    await page.goto('/locations');
    await scanAfterText(page, location.name);

    await pressWithKeyboard(page, `${location.name},`);
    await scanAfterText(page, 'Create first panel');

    await pressWithKeyboard(page, 'Location options');
    await scanAfterText(page, 'Refresh devices');
});

test('Settings and Signed-in devices are accessible', async ({ page }) => {
    await page.goto('/settings');
    await scanAfterText(page, 'Delete account');

    await pressWithKeyboard(page, 'Signed-in devices');
    await scanAfterText(page, /^This device$/);
});

test('a sheet takes the focus, and returns it when it closes', async ({ page }) => {
    await page.goto('/settings');
    await pressWithKeyboard(page, 'Your name');
    await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();

    await page.getByRole('textbox', { name: 'Name' }).fill('Robin');
    await page.keyboard.press('Enter');

    await expect(page.getByRole('button', { name: 'Robin' })).toBeFocused();
});
