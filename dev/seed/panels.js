import keyBy from 'lodash/keyBy';
import { createPanel, createTile } from '../client/panels';
import { PANEL_LAYOUTS } from './panelLayouts';

/** Creates the demo panels, and returns them by name. */
export async function seedPanels(urls, owner, location) {
    const { api } = owner;
    const themes = keyBy((await api.get('/themes')).items, 'name');
    const panels = {};
    for (const { settings, themeName } of PANEL_LAYOUTS) {
        const themeId = themes[themeName].id;
        panels[settings.name] = await createPanel(api, location, { ...settings, themeId });
    }

    function resolveTile({ link, media, ...tile }) {
        if (link) return { ...tile, kind: 'panelLink', targetPanelId: panels[link].id };
        if (media) return { ...tile, media: { ...media, url: urls.fakes + media.url } };
        return tile;
    }

    // Tiles come second, because a link tile needs its target panel to exist.
    for (const { settings, tiles } of PANEL_LAYOUTS) {
        for (const tile of tiles) {
            await createTile(api, location, panels[settings.name].id, resolveTile(tile));
        }
    }
    return panels;
}
