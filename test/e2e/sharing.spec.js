import { createEmailAddress, expect, test } from './support/fixtures';

const REVOCATION_TIMEOUT_MS = 5000;

async function sendInvitation({ page, mailbox }, panel, email) {
    await page.goto(`/panels/${panel.id}/share`);
    await page.getByLabel('Email address').fill(email);
    await page.getByRole('radio', { name: 'Can control' }).click();
    await page.getByRole('button', { name: 'Send invitation' }).click();
    await expect.poll(() => mailbox.listMessages(email)).toHaveLength(1);
    return mailbox.getLatestInvitationUrl(email);
}

async function signUpAndAccept({ page, mailbox }, email) {
    await page.getByLabel('Email address').fill(email);
    await page.getByRole('button', { name: 'Email me a code' }).click();
    await expect(page.getByLabel('Email address')).toBeHidden();
    await page.getByRole('textbox').fill(await mailbox.getLatestCode(email));
    await page.getByRole('button', { name: 'Accept invitation' }).click();
}

test("a viewer's tap on a lock sends nothing and is logged as denied", async ({
    page,
    secondPage,
    createPanel,
    sharePanel,
    location,
    hub,
}) => {
    const panel = await createPanel(['Front door']);
    await sharePanel(panel, 'viewer');
    await secondPage.goto(`/panels/${panel.id}`);

    const responsePromise = secondPage.waitForResponse('**/command');
    await secondPage.getByRole('button', { name: 'Front door, Locked' }).click();

    await expect(secondPage.getByText('View only')).toBeVisible();
    expect(await (await responsePromise).json()).toMatchObject({ code: 'denied' });
    await page.goto(`/locations/${location.id}/activity`);
    await expect(page.getByText('Tried to unlock Front door')).toBeVisible();
    await expect(page.getByText('Denied: no permission')).toBeVisible();
    expect(await hub.listCommands()).toEqual([]);
});

test("revoking closes the viewer's panel within 5 seconds", async ({
    page,
    secondPage,
    createPanel,
    sharePanel,
}) => {
    const panel = await createPanel(['Patio door']);
    await sharePanel(panel, 'viewer');
    await secondPage.goto(`/panels/${panel.id}`);
    await expect(secondPage.getByText('Patio door')).toBeVisible();
    await page.goto(`/panels/${panel.id}/share`);
    await page.getByRole('button', { name: /^Revoke/ }).click();

    await page.getByRole('button', { name: 'Revoke access' }).click();

    await expect(secondPage.getByText('Access removed')).toBeVisible({ timeout: REVOCATION_TIMEOUT_MS });
    await expect(secondPage.getByText('Patio door')).toBeHidden();
});

test('a new user signs up through an invitation and controls the panel', async ({
    page,
    openPage,
    createPanel,
    mailbox,
    hub,
}) => {
    const email = createEmailAddress();
    const inviteePage = await openPage();
    await inviteePage.goto(await sendInvitation({ page, mailbox }, await createPanel(['Floor lamp']), email));
    await expect(inviteePage.getByRole('button', { name: 'Open in the app' })).toBeVisible();

    await inviteePage.getByRole('button', { name: 'Sign in to accept' }).click();
    await signUpAndAccept({ page: inviteePage, mailbox }, email);
    await inviteePage.getByRole('button', { name: 'Floor lamp, Off' }).click();

    await expect.poll(hub.listCommands).toMatchObject([{ command: 'on' }]);
});

test('switching from the wrong account returns to the invitation', async ({ page, createPanel, mailbox }) => {
    const email = createEmailAddress();
    await page.goto(await sendInvitation({ page, mailbox }, await createPanel(['Floor lamp']), email));
    await page.getByRole('button', { name: 'Accept invitation' }).click();

    await page.getByRole('button', { name: 'Switch account' }).click();
    await signUpAndAccept({ page, mailbox }, email);

    await expect(page.getByRole('button', { name: 'Floor lamp, Off' })).toBeVisible();
});
