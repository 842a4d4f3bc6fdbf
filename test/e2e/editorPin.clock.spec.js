import { expect, test } from './support/fixtures';

const RECENT_SIGN_IN_SEC = 600;

test('a second tile for a protected lock needs the PIN to be removed, and keeps it on undo', async ({
    page,
    user,
    clock,
    createPanel,
}) => {
    const panel = await createPanel([{ device: 'Front door', pin: '1234' }], { columns: 2 });
    await clock.advanceTime(RECENT_SIGN_IN_SEC + 1);
    async function listPinLengths() {
        const { items } = await user.api.get(`/tiles?panelId=${panel.id}`);
        return items.map((tile) => tile.pinLength);
    }

    await page.goto(`/panels/${panel.id}/edit`);
    await page.getByTestId('free-cell-1-0').click();
    await page.getByRole('searchbox').fill('front door');
    await page
        .getByRole('dialog')
        .getByRole('button', { name: /Front door/ })
        .click();
    await page.getByRole('checkbox', { name: /^Lock/ }).click();
    await page.getByRole('button', { name: 'Add 1 tile' }).click();
    await expect.poll(listPinLengths).toEqual([4, 4]);

    await page.getByRole('button', { name: 'Remove tile' }).click();
    await page.getByLabel('PIN', { exact: true }).fill('1234');
    await page.getByRole('button', { name: 'Continue' }).click();
    await expect.poll(listPinLengths).toEqual([4]);

    await page.getByRole('main').getByRole('button', { name: 'Undo' }).click();
    await expect.poll(listPinLengths).toEqual([4, 4]);
});
