import { createEmailAddress, expect, test } from './support/fixtures';

test.use({ isSignedIn: false });

test('an emailed code signs in, resumes the opened link and survives a reload', async ({ page, mailbox }) => {
    const email = createEmailAddress();
    await page.goto('/settings');

    await page.getByLabel('Email address').fill(email);
    await page.getByRole('button', { name: 'Email me a code' }).click();
    await expect(page.getByText('Check your email')).toBeVisible();
    await page.keyboard.type(await mailbox.getLatestCode(email));

    await expect(page).toHaveURL('/settings');
    await page.reload();
    await expect(page.getByText(email)).toBeVisible();
});
