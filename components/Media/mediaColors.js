import { COLORS, DEFAULT_THEME, STATUS_COLORS } from '../../constants/tokens';

/** Text over a picture cannot follow the theme: it is white on a dark scrim. */
export const MEDIA_COLORS = {
    text: COLORS.white,
    letterbox: '#000000',
    scrim: COLORS.backdrop,
    dots: { live: DEFAULT_THEME.alert, warning: STATUS_COLORS.warning },
};

/** The tile colors that MediaNotice reads, for use outside a panel's grid. */
export const APP_NOTICE_COLORS = {
    text: COLORS.text,
    stateText: COLORS.textSecondary,
    glyph: COLORS.textSecondary,
    disc: COLORS.fill,
};
