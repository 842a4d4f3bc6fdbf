import * as fc from 'fast-check';
import { RANGES } from '../../constants/limits';
import { arrangeTiles, fitRowHeight, getGridMetrics, getTileFrame } from '../../utils/gridLayout';
import { isOverlapping, packTiles, sortByPosition } from '../../utils/gridPacking';

const span = fc.integer(RANGES.tileSpan);
const panels = fc.record({
    columns: fc.integer(RANGES.columns),
    tileSizePx: fc.integer(RANGES.tileSizePx),
    spacerPx: fc.integer(RANGES.spacerPx),
});

function checkLayouts(assertLayout) {
    const property = fc.property(
        panels,
        fc.array(fc.record({ w: span, h: span }), { maxLength: 20 }),
        fc.integer({ min: 280, max: 2000 }),
        (panel, sizes, width) => {
            const storedTiles = packTiles(
                sizes.map((size, id) => ({ id, ...size })),
                panel.columns,
            ).map(Object.freeze);
            const metrics = getGridMetrics(panel, width);
            const tiles = arrangeTiles(storedTiles, panel.columns, metrics.columnCount);
            assertLayout({
                width,
                storedTiles,
                tiles,
                frames: tiles.map((tile) => getTileFrame(tile, metrics)),
            });
        },
    );
    fc.assert(property, { seed: 1, numRuns: 200 });
}

describe('grid layout', () => {
    test('no tile extends past the available width', () => {
        checkLayouts(({ width, frames }) =>
            expect(frames.filter((frame) => frame.left + frame.width > width)).toEqual([]),
        );
    });

    test('no two tiles overlap', () => {
        checkLayouts(({ frames }) => {
            const areas = frames.map(({ left, top, width, height }) => ({
                x: left,
                y: top,
                w: width,
                h: height,
            }));
            expect(areas.filter((a) => areas.some((b) => a !== b && isOverlapping(a, b)))).toEqual([]);
        });
    });

    test('every tile is kept, in the order of y, then x', () => {
        const listIds = (tiles) => sortByPosition(tiles).map(({ id }) => id);
        checkLayouts(({ storedTiles, tiles }) => expect(listIds(tiles)).toEqual(listIds(storedTiles)));
    });

    test('a reflowed tile takes the gap that the next one leaves', () => {
        const tiles = [0, 2].map((x) => ({ x, y: 0, w: 2, h: 1 }));
        expect(arrangeTiles(tiles, 4, 3)).toMatchObject([
            { y: 0, w: 3 },
            { y: 1, w: 2 },
        ]);
    });

    test.each([
        [2, 140],
        [5, 130],
        [9, 140],
    ])('%i rows of 140 px in a height of 690 px are %i px high', (rowCount, expectedHeight) => {
        const tiles = [{ y: rowCount - 1, h: 1 }];
        expect(fitRowHeight({ cellHeight: 140, gap: 10 }, tiles, 690).cellHeight).toBe(expectedHeight);
    });

    test('reflow leaves no gap beside a 2x2 tile', () => {
        const tiles = packTiles(
            [
                [2, 1],
                [2, 2],
                [1, 1],
                [2, 1],
            ].map(([w, h]) => ({ w, h })),
            8,
        );
        expect(arrangeTiles(tiles, 8, 3)[2]).toEqual({ x: 2, y: 1, w: 1, h: 2 });
    });

    test('a grid that fits keeps its stored positions', () => {
        const tiles = [{ kind: 'clock', x: 3, y: 2, w: 1, h: 1 }];
        expect(arrangeTiles(tiles, 4, 4)).toEqual(tiles);
    });

    test.each([
        [1240, 8],
        [780, 6],
        [350, 3],
    ])('an 8-column panel in %i px has %i columns', (width, expectedCount) => {
        expect(getGridMetrics({ columns: 8, tileSizePx: 140, spacerPx: 10 }, width).columnCount).toBe(
            expectedCount,
        );
    });
});
