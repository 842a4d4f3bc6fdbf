import {
    MAX_EMAIL_LENGTH,
    MAX_NAME_LENGTH,
    MAX_PANEL_COUNT,
    MAX_TILE_COUNT,
    RANGES,
} from '../../constants/limits';
import { SCHEMAS } from '../support/contract';

test.each([
    ['columns', 'ColumnCount'],
    ['tileSizePx', 'TileSizePx'],
    ['spacerPx', 'SpacerPx'],
    ['fontScale', 'FontScale'],
    ['tileSpan', 'TileSpan'],
    ['tileY', 'TileY'],
])('the range of %s equals the contract', (rangeName, schemaName) => {
    const { minimum, maximum } = SCHEMAS[schemaName];
    expect(RANGES[rangeName]).toEqual({ min: minimum, max: maximum });
});

test('the PIN length equals the contract', () => {
    const { min, max } = RANGES.pinLength;
    expect(SCHEMAS.Pin.pattern).toBe(`^[0-9]{${min},${max}}$`);
});

test('lengths and counts equal the contract', () => {
    expect(MAX_NAME_LENGTH).toBe(SCHEMAS.Name.maxLength);
    expect(MAX_EMAIL_LENGTH).toBe(SCHEMAS.EmailAddress.maxLength);
    expect(MAX_TILE_COUNT).toBe(SCHEMAS.LayoutUpdate.properties.tiles.maxItems);
    expect(MAX_PANEL_COUNT).toBe(SCHEMAS.PanelOrder.properties.panelIds.maxItems);
});
