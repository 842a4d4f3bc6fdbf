import difference from 'lodash/difference';
import isEmpty from 'lodash/isEmpty';
import pickBy from 'lodash/pickBy';
import { getCopyName } from '../utils/text';
import { getThemePanelIds } from '../utils/themeUsage';
import { updatePanel } from './api/panels';
import { createTheme, updateTheme } from './api/themes';

async function writeTheme(theme, fields, newThemeId) {
    const changes = pickBy(fields, (value, name) => value !== theme[name]);
    if (theme.id && isEmpty(changes)) return theme;
    if (theme.id && !theme.isBuiltIn) return updateTheme(theme.id, changes);

    const newFields = { ...fields, name: changes.name ?? getCopyName(theme.name) };
    // A repeated create returns the first attempt's theme, which may lack later edits.
    return writeTheme(await createTheme({ id: newThemeId, ...newFields }), newFields);
}

/**
 * Saves the Theme Editor's `values` and applies the theme to exactly `values.panelIds`. A `theme` with no
 * id, or a changed built-in one, is created as `newThemeId`. Safe to repeat after a partial failure.
 */
export async function saveTheme({ theme, values: { panelIds, ...fields }, panels, newThemeId }) {
    const savedTheme = await writeTheme(theme, fields, newThemeId);
    const currentPanelIds = getThemePanelIds(savedTheme, panels);
    await Promise.all([
        ...difference(panelIds, currentPanelIds).map((id) => updatePanel(id, { themeId: savedTheme.id })),
        ...difference(currentPanelIds, panelIds).map((id) => updatePanel(id, { themeId: null })),
    ]);
}
