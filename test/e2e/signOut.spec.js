import { expect, test } from './support/fixtures';

test('signing out in one tab signs out the other tabs', async ({ page, context, user }) => {
    const secondTab = await context.newPage();
    await secondTab.goto('/settings');
    await expect(secondTab.getByText(user.email)).toBeVisible();
    await page.goto('/settings');

    await page.getByRole('button', { name: 'Sign out' }).click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

    await expect(secondTab.getByLabel('Email address')).toBeVisible();
});
