import { expectNoSeriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';

const pressButton = (page, name) => page.getByRole('button', { name }).first().click();

async function scanSheet(page, title) {
    const sheet = page.getByRole('dialog', { name: title });
    await expect(sheet).toBeVisible();
    await expect(sheet.getByRole('progressbar')).toBeHidden();
    await expectNoSeriousViolations(page);
    await page.keyboard.press('Escape');
    await expect(sheet).toBeHidden();
}

test.describe('the Panel Editor', () => {
    test.beforeEach(async ({ page, createPanel }) => {
        const panel = await createPanel(['Floor lamp', { kind: 'spacer' }], { columns: 3 });
        await page.goto(`/panels/${panel.id}/edit`);
        await pressButton(page, /^Floor lamp,/);
    });

    test('has an accessible grid, list and panel settings', async ({ page }) => {
        await expectNoSeriousViolations(page);
        await pressButton(page, 'Show as list');
        await expectNoSeriousViolations(page);
        await pressButton(page, 'Panel settings');
        await scanSheet(page, 'Panel settings');
    });

    test('has accessible tile settings and pickers', async ({ page }) => {
        await pressButton(page, 'Edit tile');
        await pressButton(page, 'Search all');
        await scanSheet(page, 'Choose an icon');
        await page.getByRole('radio', { name: 'Custom color' }).click();
        await scanSheet(page, 'Tile color');
        await scanSheet(page, 'Edit tile');
    });

    test('has an accessible add sheet and media form', async ({ page }) => {
        await pressButton(page, 'Add tile');
        await pressButton(page, /Bay window/);
        await expectNoSeriousViolations(page);
        await page.getByRole('radio', { name: 'Media' }).click();
        await scanSheet(page, 'Add tiles');
    });
});

test('Panels Home, its order sheet and the starter panels are accessible', async ({ page, createPanel }) => {
    await createPanel(['Floor lamp'], { name: 'Attic' });
    await createPanel([], { name: 'Cellar' });
    await page.goto('/panels');
    await expect(page.getByText('Attic')).toBeVisible();
    await expectNoSeriousViolations(page);

    await pressButton(page, 'Options for Attic');
    await pressButton(page, 'Reorder panels');
    await scanSheet(page, 'Reorder panels');

    await pressButton(page, 'New panel');
    await page.getByRole('radio', { name: /One room/ }).click();
    await expectNoSeriousViolations(page);
});

test('Themes and the Theme Editor are accessible', async ({ page, createPanel }) => {
    await createPanel([]);
    await page.goto('/themes');
    await expect(page.getByText('Linen')).toBeVisible();
    await expectNoSeriousViolations(page);

    await page.getByText('Linen').click();
    await expect(page.getByRole('img', { name: 'Theme preview' })).toBeVisible();
    await expectNoSeriousViolations(page);
});
