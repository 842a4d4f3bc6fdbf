import { expectNoSeriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';

const SHEET_LABELS = ['TV glow', 'Thermostat', 'Kitchen speaker', 'Patio door', 'Shed heater', 'Front door'];

function getTile(page, label) {
    return page.getByRole('button', { name: new RegExp(`^${label},`) });
}

test('a panel, its sheets and its offline state have no serious axe violation', async ({
    page,
    context,
    openPanel,
}) => {
    test.slow();
    await openPanel([
        { device: 'Thermostat', w: 2, h: 2 },
        { device: 'Front door', pin: '1234' },
        'TV glow',
        'Kitchen speaker',
        'Patio door',
        'Shed heater',
        'Garage door',
    ]);
    await expect(getTile(page, 'TV glow')).toBeEnabled();
    await expectNoSeriousViolations(page);

    for (const label of SHEET_LABELS) {
        await getTile(page, label).press('Shift+F10');
        await expect(page.getByRole('dialog', { name: label })).toBeVisible();
        await expectNoSeriousViolations(page);
        await page.keyboard.press('Escape');
        await expect(page.getByRole('dialog')).toBeHidden();
    }

    await context.setOffline(true);
    await expect(page.getByText('Offline — showing last known states')).toBeVisible();
    await expectNoSeriousViolations(page);
});

test('the keyboard alone opens a sheet, dims a light and returns to its tile', async ({
    page,
    openPanel,
    hub,
}) => {
    await openPanel(['Kitchen pendants']);
    const tile = getTile(page, 'Kitchen pendants');
    await expect(tile).toBeEnabled();

    await tile.press('Shift+F10');
    await page.getByRole('slider', { name: 'Brightness' }).press('ArrowDown');
    await page.keyboard.press('Escape');

    await expect(tile).toBeFocused();
    await expect.poll(hub.listCommands).toMatchObject([{ command: 'setLevel', arguments: [67] }]);
});

test('pressing Enter twice on a lock does not unlock it', async ({ page, openPanel, hub }) => {
    await openPanel(['Side door']);
    const confirmButton = page.getByRole('button', { name: 'Unlock', exact: true });
    await expect(getTile(page, 'Side door')).toBeEnabled();

    await getTile(page, 'Side door').press('Enter');
    await expect(confirmButton).toBeEnabled();
    await page.keyboard.press('Enter');
    await expect(confirmButton).toBeVisible();
    expect(await hub.listCommands()).toEqual([]);

    await confirmButton.press('Enter');
    await expect.poll(hub.listCommands).toMatchObject([{ command: 'unlock' }]);
});
