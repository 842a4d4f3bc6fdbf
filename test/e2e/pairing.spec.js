import { expect, test } from './support/fixtures';

test('a second browser is paired, controlled remotely and unpaired', async ({
    page,
    hub,
    createPanel,
    openPage,
}) => {
    await createPanel(['Floor lamp'], { name: 'Hallway' });
    await createPanel(['Front door'], { name: 'Private' });
    const tablet = await openPage(null, { viewport: { width: 1280, height: 800 } });
    const deniedUrls = [];
    tablet.on('response', (response) => response.status() === 403 && deniedUrls.push(response.url()));
    await tablet.goto('/');
    await tablet.getByRole('button', { name: 'Use as a wall display' }).click();

    await page.goto('/settings/screens');
    await page.getByRole('button', { name: 'Pair a screen' }).click();
    await page.getByLabel('Pairing code').fill(await tablet.getByTestId('pairingCode').textContent());
    await page.getByRole('checkbox', { name: 'Hallway' }).click();
    await page.getByRole('button', { name: 'Pair screen' }).click();

    await tablet.getByRole('button', { name: 'Floor lamp, Off', exact: true }).click();
    await expect.poll(hub.listCommands).toMatchObject([{ command: 'on' }]);

    await tablet.reload();
    await tablet.getByRole('button', { name: 'Exit kiosk mode' }).click();
    await expect(tablet.getByRole('button', { name: /^Show / })).toHaveCount(1);
    await tablet.getByRole('switch', { name: 'Remote admin' }).click();
    await tablet.getByRole('button', { name: 'Show Hallway' }).click();
    await page.getByRole('button', { name: 'Dim' }).click();
    await expect(tablet.getByTestId('dimClock')).toBeVisible();

    await page.getByRole('button', { name: 'Options for Wall display' }).click();
    await page.getByRole('button', { name: 'Unpair' }).click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Unpair' }).click();
    await expect(tablet.getByText('Use as a wall display')).toBeVisible({ timeout: 5000 });
    await expect(page.getByText('No screens yet')).toBeVisible();
    expect(deniedUrls).toEqual([]);
});
