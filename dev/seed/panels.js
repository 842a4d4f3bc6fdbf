import keyBy from 'lodash/keyBy';
import { createPanel, createTiles } from '../client/panels';
import { PANEL_LAYOUTS } from './panelLayouts';

/** Creates the demo panels, and returns them by name. */
export async function seedPanels({ api }, location) {
    const themes = keyBy((await api.get('/themes')).items, 'name');
    const panels = {};
    for (const { settings, themeName } of PANEL_LAYOUTS) {
        panels[settings.name] = await createPanel(api, location, {
            ...settings,
            themeId: themes[themeName].id,
        });
    }

    // Tiles come second, because a link tile needs its target panel to exist.
    const resolveLink = ({ link, ...tile }) =>
        link ? { kind: 'panelLink', targetPanelId: panels[link].id, ...tile } : tile;
    for (const { settings, tiles } of PANEL_LAYOUTS) {
        const panel = panels[settings.name];
        panel.tiles = await createTiles(api, location, panel.id, tiles.map(resolveLink));
    }
    return panels;
}
