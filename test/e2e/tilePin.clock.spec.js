import { expect, test } from './support/fixtures';

async function enterPin(page, pin) {
    const input = page.getByLabel('PIN', { exact: true });
    await expect(input).toHaveValue('');
    await input.fill(pin);
    await page.getByRole('button', { name: 'Unlock', exact: true }).click();
}

test('five wrong PINs lock a tile for 60 seconds, and the correct PIN then sends the command', async ({
    page,
    openPanel,
    hub,
    clock,
}) => {
    await openPanel([{ device: 'Front door', pin: '1234' }]);
    const tile = page.getByRole('button', { name: 'Front door' });
    const countdown = page.getByText(/^Try again in \d+ s$/);

    await tile.click();
    for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) await enterPin(page, '0000');
    await expect(countdown).toBeVisible();

    await page.reload();
    await tile.click();
    await expect(countdown).toBeVisible();
    expect(await hub.listCommands()).toEqual([]);

    await clock.advanceTime(60);
    await page.reload();
    await tile.click();
    await enterPin(page, '1234');

    await expect(tile).toContainText('Unlocked');
    expect(await hub.listCommands()).toMatchObject([{ capability: 'lock', command: 'unlock' }]);
});
