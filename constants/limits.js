// test/constants/limits.test.js holds these values equal to server/api/openapi.yaml.
export const RANGES = {
    columns: { min: 2, max: 12 },
    tileSizePx: { min: 60, max: 300 },
    spacerPx: { min: 0, max: 40 },
    fontScale: { min: 0.5, max: 2 },
    tileSpan: { min: 1, max: 4 },
    tileY: { min: 0, max: 999 },
    pinLength: { min: 4, max: 8 },
};

export const MAX_NAME_LENGTH = 80;
export const MAX_EMAIL_LENGTH = 320;
export const MAX_TILE_COUNT = 200;
export const MAX_PANEL_COUNT = 50;
