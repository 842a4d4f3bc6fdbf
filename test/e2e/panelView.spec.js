import { expect, test } from './support/fixtures';

test('a tap switches a light', async ({ page, openPanel, hub }) => {
    await openPanel(['Floor lamp']);
    await page.getByRole('button', { name: /^Floor lamp, Off$/ }).click();

    await expect(page.getByRole('button', { name: 'Floor lamp, On' })).toHaveAttribute('aria-busy', 'false');
    expect(await hub.listCommands()).toMatchObject([{ capability: 'switch', command: 'on' }]);
});

test('a hub event changes an open panel', async ({ page, openPanel, hub, location }) => {
    await openPanel(['Patio door']);
    await expect(page.getByRole('button', { name: 'Patio door, Closed' })).toBeVisible();

    await hub.emitEvent(location.devices['Patio door'], {
        capability: 'contactSensor',
        attribute: 'contact',
        value: 'open',
    });
    await expect(page.getByRole('button', { name: 'Patio door, Open' })).toBeVisible();
});

test('a failed command returns the tile to its prior state', async ({ page, openPanel, hub }) => {
    await openPanel(['Floor lamp']);
    await hub.setMode('unavailable');
    await page.getByRole('button', { name: 'Floor lamp, Off' }).click();

    await expect(page.getByText('Command failed')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Floor lamp, Off' })).toBeVisible();
});

test('going offline shows the banner and disables controls', async ({ page, context, openPanel, hub }) => {
    await openPanel(['Floor lamp']);
    const tile = page.getByRole('button', { name: 'Floor lamp, Off' });
    await expect(tile).toBeEnabled();

    await context.setOffline(true);
    await expect(page.getByText('Offline — showing last known states')).toBeVisible();
    await expect(tile).toBeDisabled();
    await tile.click({ force: true });

    await context.setOffline(false);
    await expect(tile).toBeEnabled();
    expect(await hub.listCommands()).toEqual([]);
});

test('a swipe and a long press send nothing, and the slider sends on release', async ({
    page,
    openPanel,
    hub,
}) => {
    await openPanel(['Kitchen pendants']);
    const tile = page.getByRole('button', { name: 'Kitchen pendants' });
    await expect(tile).toBeEnabled();
    await tile.dragTo(tile, { sourcePosition: { x: 30, y: 50 }, targetPosition: { x: 60, y: 50 } });

    const slider = page.getByRole('slider', { name: 'Brightness' });
    await page.mouse.down();
    await expect(slider).toBeVisible();
    await page.mouse.up();

    await slider.dragTo(slider, {
        sourcePosition: { x: 60, y: 30 },
        targetPosition: { x: 60, y: 118 },
        steps: 5,
    });

    await expect.poll(hub.listCommands).toMatchObject([{ command: 'setLevel', arguments: [50] }]);
});

test.describe('on a touch screen', () => {
    test.use({ hasTouch: true });

    test('releasing a long press does not click the sheet that it opened', async ({
        page,
        context,
        openPanel,
        hub,
    }) => {
        await openPanel(['Floor lamp']);
        const tile = page.getByRole('button', { name: 'Floor lamp, Off', exact: true });
        const sheetButton = page.getByRole('button', { name: 'Turn on' });
        const { x, y } = await tile.boundingBox();
        const session = await context.newCDPSession(page);

        await session.send('Input.dispatchTouchEvent', {
            type: 'touchStart',
            touchPoints: [{ x: x + 40, y: y + 40 }],
        });
        await expect(sheetButton).toBeVisible();
        const clickEvents = await page.evaluateHandle(() => {
            const events = [];
            document.addEventListener('click', ({ type }) => events.push(type), true);
            return events;
        });
        await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
        await sheetButton.tap();

        await expect.poll(hub.listCommands).toMatchObject([{ command: 'on' }]);
        expect(await clickEvents.jsonValue()).toHaveLength(1);
    });
});
