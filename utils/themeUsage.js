import { isOwnedPanel } from './panelList';
import { formatCount } from './text';

/** Returns the ids of the user's own panels that are drawn with `theme`. */
export function getThemePanelIds(theme, panels) {
    return panels.filter((panel) => isOwnedPanel(panel) && panel.theme.id === theme.id).map(({ id }) => id);
}

export function getThemeCaption(theme, panels) {
    const panelCount = getThemePanelIds(theme, panels).length;
    return panelCount > 0 ? `Used by ${formatCount(panelCount, 'panel')}` : 'Not in use';
}
