import * as fc from 'fast-check';
import { DEFAULT_THEME } from '../../constants/tokens';
import { getContrast } from '../../utils/color';
import { createPalette, getStatusColor, getTileColors } from '../../utils/palette';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const color = fc.noBias(fc.nat(0xffffff)).map((value) => `#${value.toString(16).padStart(6, '0')}`);
const optionalColor = fc.option(color, { nil: undefined, freq: 2 });
const theme = fc.record({ background: color, tileOn: color, tileOff: color, alert: color, text: color });
const palettes = fc.tuple(theme, fc.boolean()).map((parameters) => createPalette(...parameters));
const tones = fc.constantFrom('off', 'on', 'alert', 'alarm');

function getLowestContrast(colors, backgrounds) {
    return Math.min(
        ...colors.flatMap((text) => backgrounds.map((background) => getContrast(text, background))),
    );
}

describe('palette', () => {
    test('tile text has 4.5:1 contrast and icons 3:1, for any theme, override and accent', () => {
        const property = fc.property(palettes, tones, optionalColor, optionalColor, (...parameters) => {
            const {
                text,
                stateText,
                accentText,
                fill,
                gradient = [],
                glyph,
                disc,
            } = getTileColors(...parameters);
            expect(
                getLowestContrast([text, stateText, accentText], [fill, ...gradient]),
            ).toBeGreaterThanOrEqual(4.5);
            expect(getContrast(glyph, disc)).toBeGreaterThanOrEqual(3);
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });

    test('header and banner text has 4.5:1 contrast on any background', () => {
        const property = fc.property(palettes, (palette) => {
            const statusColors = ['alert', 'warning', 'lightOn'].map((status) =>
                getStatusColor(palette, status),
            );
            expect(
                getLowestContrast(
                    [palette.text, palette.secondaryText, ...statusColors],
                    [palette.background],
                ),
            ).toBeGreaterThanOrEqual(4.5);
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });

    test('a legible theme keeps its own colors', () => {
        expect(getTileColors(createPalette(DEFAULT_THEME), 'off')).toMatchObject({
            fill: DEFAULT_THEME.tileOff,
            text: DEFAULT_THEME.text,
        });
    });

    test('a color override replaces tileOn, but never hides an alarm', () => {
        const palette = createPalette(DEFAULT_THEME);
        expect(getTileColors(palette, 'on', '#00AA55').fill).toBe('#00AA55');
        expect(getTileColors(palette, 'alarm', '#00AA55').fill).toBe(DEFAULT_THEME.alert);
    });
});
