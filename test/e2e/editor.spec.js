import range from 'lodash/range';
import { expect, test as baseTest } from './support/fixtures';
import { createMouse, createTouchscreen, getCenter } from './support/pointers';

const test = baseTest.extend({
    openEditor: ({ page, user, createPanel }, provide) =>
        provide(async (tiles) => {
            const panel = await createPanel(tiles, { columns: 3, tileSizePx: 110, spacerPx: 10 });
            await page.goto(`/panels/${panel.id}/edit`);
            async function getSavedTile(index) {
                const { items } = await user.api.get(`/tiles?panelId=${panel.id}`);
                return items.find(({ id }) => id === panel.tiles[index].id);
            }
            return { panel, getSavedTile };
        }),
});

const CELL_PITCH_PX = 120;

function getTile(page, label) {
    return page.getByRole('button', { name: new RegExp(`^${label},`) });
}

test('two tiles added for one device show its temperature and its battery', async ({ page, openEditor }) => {
    const { panel } = await openEditor([]);
    await page.getByRole('searchbox').fill('patio door');
    await page.getByRole('button', { name: /Patio door/ }).click();
    await page.getByRole('checkbox', { name: /Temperature/ }).click();
    await page.getByRole('checkbox', { name: /Battery/ }).click();
    await page.getByRole('button', { name: 'Add 2 tiles' }).click();
    await page.getByRole('button', { name: 'Done' }).click();

    await expect(page).toHaveURL(`/panels/${panel.id}`);
    await expect(page.getByRole('button', { name: /^Patio door.*18\.6/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Patio door battery.*58/ })).toBeVisible();
});

for (const [inputName, createPointer] of Object.entries({ mouse: createMouse, touch: createTouchscreen })) {
    test.describe(`by ${inputName}`, () => {
        test.use({ hasTouch: inputName === 'touch' });

        test('a tile is dragged onto a neighbor and then resized', async ({ page, openEditor }) => {
            const { getSavedTile } = await openEditor(['Floor lamp', 'Coffee maker']);
            const pointer = await createPointer(page);

            await pointer.press(await getCenter(getTile(page, 'Floor lamp')));
            await expect(page.getByTestId('drop-preview')).toBeVisible();
            await pointer.moveBy(CELL_PITCH_PX, 0);
            await expect(getTile(page, 'Coffee maker')).toHaveAccessibleName(/row 1, column 1/);
            await pointer.release();
            await expect.poll(() => getSavedTile(0)).toMatchObject({ x: 1, y: 0 });

            await pointer.press(await getCenter(page.getByTestId('resize-handle')));
            await pointer.moveBy(CELL_PITCH_PX, CELL_PITCH_PX);
            await pointer.release();
            await expect.poll(() => getSavedTile(0)).toMatchObject({ x: 1, y: 0, w: 2, h: 2 });
            await expect(page.getByRole('dialog')).toBeHidden();
        });

        test('a drag in the color picker sets the tile color', async ({ page, openEditor }) => {
            const { getSavedTile } = await openEditor(['Floor lamp']);
            const pointer = await createPointer(page);
            await getTile(page, 'Floor lamp').click();
            await page.getByRole('button', { name: 'Edit tile' }).click();
            await page.getByRole('radio', { name: 'Custom color' }).click();
            const brightnessPad = page.getByRole('slider', { name: 'Saturation and brightness' });

            await pointer.press(await getCenter(brightnessPad));
            await pointer.moveBy(0, CELL_PITCH_PX);
            await pointer.release();

            await expect.poll(() => getSavedTile(0)).toMatchObject({ colorOverride: '#000000' });
        });

        test('the grid scrolls while a tile is held at its edge', async ({ page, openEditor }) => {
            const clocks = range(1, 14).map((y) => ({ kind: 'clock', x: 2, y, w: 1, h: 1 }));
            const { getSavedTile } = await openEditor(['Floor lamp', ...clocks]);
            const pointer = await createPointer(page);
            const start = await getCenter(getTile(page, 'Floor lamp'));

            await pointer.press(start);
            await expect(page.getByTestId('drop-preview')).toBeVisible();
            await pointer.moveBy(0, page.viewportSize().height - 4 - start.y);
            await expect(getTile(page, 'Floor lamp')).toHaveAccessibleName(/row 16,/);
            await pointer.release();
            await expect.poll(() => getSavedTile(0)).toMatchObject({ x: 0, y: 15 });
        });
    });
}

test('a slow save shows "Saving…", and an open viewer follows it', async ({
    page,
    user,
    openEditor,
    openPage,
}) => {
    const { panel } = await openEditor(['Floor lamp']);
    const viewerPage = await openPage(user);
    await viewerPage.goto(`/panels/${panel.id}`);
    const heldRoute = new Promise((resolve) => page.route('**/api/v1/tiles/*', resolve, { times: 1 }));

    await getTile(page, 'Floor lamp').click();
    await getTile(page, 'Floor lamp').click();
    await page.getByRole('textbox', { name: 'Label' }).fill('Reading lamp');
    const route = await heldRoute;
    await expect(page.getByText('Saving…')).toBeVisible();

    await route.continue();
    await expect(page.getByText('Saved')).toBeVisible();
    await expect(viewerPage.getByText('Reading lamp')).toBeVisible();
});

test('a move is reverted with the reason when another editor takes the cell', async ({
    page,
    user,
    openEditor,
}) => {
    const { panel } = await openEditor(['Floor lamp']);
    await page.route('**/layout', async (route) => {
        await user.api.post('/tiles', { panelId: panel.id, kind: 'spacer', x: 1, y: 0 });
        await route.continue();
    });

    await getTile(page, 'Floor lamp').click();
    await page.keyboard.press('ArrowRight');

    await expect(page.getByText('Another tile is already there.')).toBeVisible();
    await expect(getTile(page, 'Floor lamp')).toHaveAccessibleName(/row 1, column 1/);
});

test('a tile is selected, moved, resized and duplicated by keyboard', async ({ page, openEditor }) => {
    const { getSavedTile } = await openEditor(['Floor lamp']);

    await getTile(page, 'Floor lamp').focus();
    for (const key of ['Enter', 'ArrowRight', 'Shift+ArrowDown', 'Control+d']) await page.keyboard.press(key);

    await expect.poll(() => getSavedTile(0)).toMatchObject({ x: 1, y: 0, h: 2 });
    await expect(getTile(page, 'Floor lamp')).toHaveCount(2);
});

test('a phone in landscape has room to pick a device and a panel link', async ({
    page,
    createPanel,
    openEditor,
}) => {
    await page.setViewportSize({ width: 844, height: 390 });
    await createPanel([], { name: 'Attic' });
    await openEditor([]);

    await page.getByRole('checkbox', { name: /Bedside lamp/ }).click();
    await page.getByRole('radio', { name: 'More' }).click();
    await page.getByRole('checkbox', { name: /Attic/ }).click();
    await page.getByRole('button', { name: 'Add 2 tiles' }).click();

    await expect(getTile(page, 'Attic')).toBeVisible();
});
