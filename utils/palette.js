import { STATUS_COLORS } from '../constants/tokens';
import {
    BLACK,
    desaturateColor,
    ensureContrast,
    GRAPHIC_CONTRAST,
    isDarkColor,
    mixColors,
    setColorAlpha,
    transferHue,
    WHITE,
} from './color';

/** The accent of tiles that have no status color of their own. It resolves to the theme's `tileOn`. */
export const THEME_ACCENT = 'themeAccent';

const STALE_DESATURATION = 0.7;

function getInkColor(background) {
    return isDarkColor(background) ? WHITE : ensureContrast(mixColors(background, BLACK, 0.88), [background]);
}

function getTextColors(theme, background) {
    const text = ensureContrast(theme.text, [background]);
    const tintedText = mixColors(text, theme.tileOn, 0.18);
    return { text, secondaryText: ensureContrast(mixColors(tintedText, background, 0.26), [background]) };
}

function getSolidDiscColors(disc) {
    return { disc, glyph: getInkColor(disc) };
}

function createOffColors({ theme, colorOverride, accent }) {
    const fill = colorOverride ? mixColors(theme.tileOff, colorOverride, 0.16) : theme.tileOff;
    const { text, secondaryText } = getTextColors(theme, fill);
    const tint = colorOverride ?? accent;
    const disc = tint ? mixColors(fill, tint, 0.16) : mixColors(fill, text, 0.1);
    return {
        fill,
        border: mixColors(fill, text, 0.09),
        text,
        stateText: secondaryText,
        accentText: ensureContrast(tint ?? secondaryText, [fill]),
        disc,
        glyph: ensureContrast(tint ?? secondaryText, [disc], GRAPHIC_CONTRAST),
        track: mixColors(fill, text, 0.1),
    };
}

function createFilledColors(fill, accent) {
    const text = getInkColor(fill);
    const gradient = [mixColors(fill, WHITE, 0.12), mixColors(fill, BLACK, 0.18)];
    return {
        fill,
        gradient: gradient.map((color) => ensureContrast(color, [text])),
        border: mixColors(fill, WHITE, 0.18),
        text,
        stateText: text,
        accentText: text,
        ...getSolidDiscColors(accent ? ensureContrast(accent, [fill], 1.6) : text),
        track: mixColors(fill, text, 0.25),
    };
}

function createAlertColors({ theme }) {
    // A plain mix would give brown on a green tile.
    const fill = transferHue(
        mixColors(theme.tileOff, theme.alert, 0.14),
        theme.alert,
        isDarkColor(theme.tileOff) ? 0.45 : 0.2,
    );
    const alertText = ensureContrast(theme.alert, [fill]);
    return {
        fill,
        border: mixColors(fill, theme.alert, 0.55),
        text: ensureContrast(theme.text, [fill]),
        stateText: alertText,
        accentText: alertText,
        ...getSolidDiscColors(theme.alert),
        track: mixColors(fill, theme.alert, 0.25),
    };
}

const COLOR_FACTORIES = {
    off: createOffColors,
    on: ({ theme, colorOverride, accent }) => createFilledColors(colorOverride ?? theme.tileOn, accent),
    alert: createAlertColors,
    alarm: ({ theme }) => createFilledColors(theme.alert),
};

/** Derives a panel's page colors from a theme's five. `isStale` desaturates the colors of its tiles. */
export function createPalette(theme, isStale = false) {
    const { background } = theme;
    const { text, secondaryText } = getTextColors(theme, background);
    return {
        theme,
        isStale,
        isDark: isDarkColor(background),
        background,
        text,
        secondaryText,
        control: setColorAlpha(text, 0.09),
        border: mixColors(background, text, 0.14),
        // At full strength, the glow darkens a light page enough to cost the header its contrast.
        glow: isDarkColor(background) ? theme.tileOn : mixColors(background, theme.tileOn, 0.35),
        tileColorsCache: new Map(),
    };
}

/** Returns a status color that is legible as text on the page, also on a chip tinted with itself. */
export function getStatusColor({ theme, background }, status) {
    return ensureContrast(status === 'alert' ? theme.alert : STATUS_COLORS[status], [background], 6.5);
}

function createTileColors({ theme, isStale }, tone, colorOverride, accent) {
    // A last known alarm is as urgent as a current one.
    const isMuted = isStale && tone !== 'alarm';
    const adjustColor = (color) => (color && isMuted ? desaturateColor(color, STALE_DESATURATION) : color);
    return COLOR_FACTORIES[tone]({
        theme: {
            text: theme.text,
            tileOn: adjustColor(theme.tileOn),
            tileOff: adjustColor(theme.tileOff),
            alert: adjustColor(theme.alert),
        },
        colorOverride: adjustColor(colorOverride),
        accent: adjustColor(accent === THEME_ACCENT ? mixColors(theme.tileOn, theme.text, 0.45) : accent),
    });
}

/** @param {'off' | 'on' | 'alert' | 'alarm'} tone `alert` and `alarm` ignore `colorOverride`. */
export function getTileColors(palette, tone, colorOverride, accent) {
    const cacheKey = `${tone} ${colorOverride} ${accent}`;
    if (!palette.tileColorsCache.has(cacheKey)) {
        palette.tileColorsCache.set(cacheKey, createTileColors(palette, tone, colorOverride, accent));
    }
    return palette.tileColorsCache.get(cacheKey);
}
