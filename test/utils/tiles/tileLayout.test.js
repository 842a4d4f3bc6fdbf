import * as fc from 'fast-check';
import { RANGES } from '../../../constants/limits';
import { describeTile } from '../../../utils/tiles/describeTile';
import { countWrappedLines } from '../../../utils/tiles/textMetrics';
import {
    getDialLayout,
    getTileBox,
    getTileLayout,
    hasDial,
    LINE_HEIGHT,
} from '../../../utils/tiles/tileLayout';
import { buildDeviceTile, buildLight, buildSwitch, buildThermostat } from '../../support/panelFixtures';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };
const LONG_LABELS = [
    'Upstairs Guest Bathroom Window Left',
    '위층 손님 욕실 창문',
    'חלון חדר האמבטיה',
    '🎄 Tree 🎁',
];

const describeEntry = ({ tile, device }, label) => describeTile({ ...tile, label }, { device });

const span = fc.integer(RANGES.tileSpan);
const boxes = fc
    .tuple(fc.integer(RANGES.tileSizePx), span, span, fc.integer({ min: 5, max: 20 }))
    .map(([size, w, h, tenths]) => getTileBox(size * w, size * h, tenths / 10, { w, h }));
const descriptions = fc
    .tuple(
        fc.constantFrom(
            buildSwitch(),
            buildLight(),
            buildDeviceTile('Meter', 'reading', { energy: [1930362, 'kWh'] }),
        ),
        fc.oneof(fc.constantFrom(...LONG_LABELS), fc.string({ maxLength: 80 })),
    )
    .map((parameters) => describeEntry(...parameters));

function getContentHeight({
    arrangement,
    iconSize,
    labelSize = 0,
    labelLineCount = 0,
    stateSize = 0,
    barHeight = 0,
}) {
    const textHeight = (labelSize * labelLineCount + stateSize) * LINE_HEIGHT;
    return arrangement === 'column' ? iconSize + textHeight + 2 * barHeight : Math.max(iconSize, textHeight);
}

describe('tile layout', () => {
    test('content fits every tile size and font scale', () => {
        const property = fc.property(descriptions, boxes, (description, box) => {
            const layout = getTileLayout(description, box);
            expect(getContentHeight(layout)).toBeLessThanOrEqual(box.innerHeight);
            expect(layout.labelLineCount ?? 1).toBeGreaterThan(0);
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });

    test("a dial's steppers are full touch targets inside the tile", () => {
        const description = describeEntry(buildThermostat());
        const property = fc.property(
            boxes.filter((box) => hasDial(description, box)),
            (box) => {
                const [, { frame }] = getDialLayout(description, box).steppers;
                expect(frame.width).toBeGreaterThanOrEqual(44);
                expect(frame.left + frame.width).toBeLessThan(box.width);
                expect(frame.top + frame.height).toBeLessThan(box.height);
            },
        );
        fc.assert(property, PROPERTY_OPTIONS);
    });

    test.each(LONG_LABELS)('"%s" at font scale 2 is whole and legible', (label) => {
        const box = getTileBox(140, 140, 2);
        const { labelSize, labelLineCount } = getTileLayout(describeEntry(buildSwitch(), label), box);
        expect(labelSize).toBeGreaterThanOrEqual(12);
        expect(labelLineCount).toBe(countWrappedLines(label, box.innerWidth, labelSize));
    });

    test('font scale enlarges text that has room', () => {
        const getLabelSize = (fontScale) =>
            getTileLayout(describeEntry(buildSwitch()), getTileBox(300, 300, fontScale)).labelSize;
        expect(getLabelSize(2)).toBe(4 * getLabelSize(0.5));
    });
});
