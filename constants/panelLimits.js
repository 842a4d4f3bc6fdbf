// test/constants/panelLimits.test.js holds these values equal to the OpenAPI contract.
export const MAX_TILE_COUNT = 200;
export const MAX_TILE_SPAN = 4;
export const MAX_TILE_Y = 999;
export const MAX_LABEL_LENGTH = 80;

export const PANEL_RANGES = {
    columns: { minimum: 2, maximum: 12, step: 1 },
    tileSizePx: { minimum: 60, maximum: 300, step: 10 },
    spacerPx: { minimum: 0, maximum: 40, step: 2 },
    fontScale: { minimum: 0.5, maximum: 2, step: 0.1 },
};
