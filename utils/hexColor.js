const HEX_COLOR_PATTERN = /^#?([0-9A-F]{3}|[0-9A-F]{6})$/;

/** Normalizes typed text such as `abc` or ` #aabbcc ` to `#AABBCC`. Returns null for any other text. */
export function parseHexColor(text) {
    const digits = HEX_COLOR_PATTERN.exec(text.trim().toUpperCase())?.[1];
    if (!digits) return null;
    return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}
