/** The five color fields of a theme, with their labels. */
export const THEME_COLOR_LABELS = {
    background: 'Background',
    tileOn: 'Tile on',
    tileOff: 'Tile off',
    alert: 'Alert',
    text: 'Text',
};

export const THEME_COLOR_NAMES = Object.keys(THEME_COLOR_LABELS);
