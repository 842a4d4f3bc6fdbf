import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import lchPlugin from 'colord/plugins/lch';
import mixPlugin from 'colord/plugins/mix';

extend([a11yPlugin, lchPlugin, mixPlugin]);

export const BLACK = '#000000';
export const WHITE = '#ffffff';
export const TEXT_CONTRAST = 4.5;
export const GRAPHIC_CONTRAST = 3;

const ADJUSTMENT_STEP = 0.05;

export function getContrast(color, background) {
    return colord(color).contrast(background);
}

/** `ratio` 0 gives `color`, and 1 gives `otherColor`. */
export function mixColors(color, otherColor, ratio) {
    return colord(color).mix(otherColor, ratio).toHex();
}

export function setColorAlpha(color, alpha) {
    return colord(color).alpha(alpha).toHex();
}

/** Removes `ratio` of the chroma, and keeps the perceived lightness. */
export function desaturateColor(color, ratio) {
    return transferHue(color, color, 1 - ratio);
}

/** Keeps the lightness of `color`, and takes the hue and `chromaRatio` of the chroma from `source`. */
export function transferHue(color, source, chromaRatio) {
    const { c, h } = colord(source).toLch();
    return colord({ l: colord(color).toLch().l, c: c * chromaRatio, h }).toHex();
}

export function isDarkColor(color) {
    return getContrast(WHITE, color) >= getContrast(BLACK, color);
}

/** Moves `color` toward black or white until it has `minimumContrast` on each of `backgrounds`. */
export function ensureContrast(color, backgrounds, minimumContrast = TEXT_CONTRAST) {
    const getLowestContrast = (candidate) =>
        Math.min(...backgrounds.map((background) => getContrast(candidate, background)));
    if (getLowestContrast(color) >= minimumContrast) return color;

    const target = getLowestContrast(WHITE) >= getLowestContrast(BLACK) ? WHITE : BLACK;
    for (let ratio = ADJUSTMENT_STEP; ratio < 1; ratio += ADJUSTMENT_STEP) {
        const candidate = mixColors(color, target, ratio);
        if (getLowestContrast(candidate) >= minimumContrast) return candidate;
    }
    return target;
}

/** The hub reports `hue` and `saturation` from 0 to 100. */
export function convertHubColorToHex({ hue, saturation }) {
    return colord({ h: hue * 3.6, s: saturation, v: 100 }).toHex();
}

export function convertHexToHubColor(hex) {
    const { h, s } = colord(hex).toHsv();
    return { hue: Math.round(h / 3.6), saturation: s };
}
