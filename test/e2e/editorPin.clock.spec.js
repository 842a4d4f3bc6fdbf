import { expect, test } from './support/fixtures';

const RECENT_SIGN_IN_SEC = 600;

async function listPinLengths(user, panel) {
    const { items } = await user.api.get(`/tiles?panelId=${panel.id}`);
    return items.map((tile) => tile.pinLength);
}

test('"Forgot PIN" clears a PIN with an emailed code', async ({
    page,
    user,
    clock,
    mailbox,
    createPanel,
}) => {
    const panel = await createPanel([{ device: 'Front door', pin: '1234' }], { columns: 2 });
    await clock.advanceTime(RECENT_SIGN_IN_SEC + 1);

    await page.goto(`/panels/${panel.id}/edit`);
    await page.getByRole('button', { name: /^Front door,/ }).click();
    await page.getByRole('button', { name: 'Edit tile' }).click();
    await page.getByRole('switch', { name: 'Require PIN' }).click();
    await page.getByRole('button', { name: 'Forgot PIN' }).click();
    await page.getByRole('button', { name: 'Email me a code' }).click();
    const codeInput = page.getByLabel('Six-digit code');
    await codeInput.waitFor({ state: 'attached' });
    await codeInput.fill(await mailbox.getLatestCode(user.email));

    await expect.poll(() => listPinLengths(user, panel)).toEqual([undefined]);
    await expect(page.getByRole('switch', { name: 'Require PIN' })).not.toBeChecked();
});

test('a second tile for a protected lock needs the PIN to be removed, and keeps it on undo', async ({
    page,
    user,
    clock,
    createPanel,
}) => {
    const panel = await createPanel([{ device: 'Front door', pin: '1234' }], { columns: 2 });
    await clock.advanceTime(RECENT_SIGN_IN_SEC + 1);

    await page.goto(`/panels/${panel.id}/edit`);
    await page.getByTestId('free-cell-1-0').click();
    await page.getByRole('searchbox').fill('front door');
    await page
        .getByRole('dialog')
        .getByRole('button', { name: /Front door/ })
        .click();
    await page.getByRole('checkbox', { name: /^Lock/ }).click();
    await page.getByRole('button', { name: 'Add 1 tile' }).click();
    await expect.poll(() => listPinLengths(user, panel)).toEqual([4, 4]);

    await page.getByRole('button', { name: 'Remove tile' }).click();
    await page.getByLabel('PIN', { exact: true }).fill('1234');
    await page.getByRole('button', { name: 'Continue' }).click();
    await expect.poll(() => listPinLengths(user, panel)).toEqual([4]);

    await page.getByRole('main').getByRole('button', { name: 'Undo' }).click();
    await expect.poll(() => listPinLengths(user, panel)).toEqual([4, 4]);
});
