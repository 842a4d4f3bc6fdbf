import { colord } from 'colord';
import { DEFAULT_THEME } from '../../constants/tokens';
import { expect, test } from './support/fixtures';

const LAMP_LABEL = 'Floor lamp';

/** Returns the strongest RGB channel in the gradient of the lamp's tile. */
async function getDominantChannel(page) {
    const gradient = await page
        .getByLabel(LAMP_LABEL)
        .evaluate((tile) =>
            [tile, ...tile.querySelectorAll('*')]
                .map((element) => getComputedStyle(element).backgroundImage)
                .join(),
        );
    const channels = colord(gradient.match(/rgb\(.+?\)/)[0]).toRgb();
    return ['r', 'g', 'b'].sort((first, second) => channels[second] - channels[first])[0];
}

test("changing a theme's tile color updates both open panels that use it", async ({
    page,
    user,
    location,
    hub,
    createPanel,
    openPage,
}) => {
    await hub.emitEvent(location.devices[LAMP_LABEL], {
        capability: 'switch',
        attribute: 'switch',
        value: 'on',
    });
    const theme = await user.api.post('/themes', { ...DEFAULT_THEME, name: 'Dusk', tileOn: '#0000AA' });
    const panelPages = [];
    for (const name of ['Kitchen', 'Bedside']) {
        const panel = await createPanel([LAMP_LABEL], { name, themeId: theme.id });
        const panelPage = await openPage(user);
        await panelPage.goto(`/panels/${panel.id}`);
        panelPages.push(panelPage);
    }
    const getDominantChannels = () => Promise.all(panelPages.map(getDominantChannel));
    await expect.poll(getDominantChannels).toEqual(['b', 'b']);

    await page.goto(`/themes/${theme.id}`);
    await page.getByLabel('Tile on hex code').fill('070');
    await page.getByRole('button', { name: 'Save' }).click();

    await expect.poll(getDominantChannels).toEqual(['g', 'g']);
});

test('the preview stays in view at the end of the form', async ({ page, createPanel }) => {
    await createPanel([], { name: 'Attic' });
    await page.setViewportSize({ width: 360, height: 740 });
    await page.goto('/themes/new');

    await page.getByRole('checkbox', { name: 'Attic' }).click();

    await expect(page.getByRole('img', { name: 'Theme preview' })).toBeInViewport({ ratio: 0.99 });
});
