import { expect, test } from './support/fixtures';
import { createTouchscreen, getCenter } from './support/pointers';

const ROW_PITCH_PX = 76;

test.use({ hasTouch: true });

test('a panel dragged by its handle keeps its new position', async ({ page, user, createPanel }) => {
    for (const name of ['Attic', 'Cellar']) await createPanel([], { name });
    await page.goto('/panels');
    await page.getByRole('button', { name: 'Options for Attic' }).click();
    await page.getByRole('button', { name: 'Reorder panels' }).click();
    const handle = page.getByTestId('reorder-handle').first();
    const touchscreen = await createTouchscreen(page);

    await touchscreen.press(await getCenter(handle));
    await touchscreen.moveBy(0, ROW_PITCH_PX);
    await touchscreen.release();
    await expect(page.getByRole('button', { name: 'Move Attic down' })).toBeDisabled();
    await page.getByRole('button', { name: 'Save order' }).click();

    await expect
        .poll(() => user.api.get('/panels'))
        .toMatchObject({ items: [{ name: 'Cellar' }, { name: 'Attic' }] });
});
