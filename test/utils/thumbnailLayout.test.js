import * as fc from 'fast-check';
import { packTiles } from '../../utils/gridPacking';
import { layoutThumbnail, THUMBNAIL_SIZE } from '../../utils/thumbnailLayout';

const spanArbitrary = fc.integer({ min: 1, max: 4 });
const tilesArbitrary = fc.array(fc.record({ w: spanArbitrary, h: spanArbitrary }), {
    minLength: 1,
    maxLength: 40,
});

test('every frame of any layout is visible and inside the thumbnail', () => {
    const property = fc.property(tilesArbitrary, fc.integer({ min: 2, max: 12 }), (tiles, columnCount) => {
        const frames = layoutThumbnail(packTiles(tiles, columnCount), columnCount).map(({ frame }) => frame);

        expect(frames).not.toHaveLength(0);
        for (const { x, y, width, height } of frames) {
            expect(Math.min(x, y, width, height)).toBeGreaterThan(0);
            expect(x + width).toBeLessThan(THUMBNAIL_SIZE.width);
            expect(y + height).toBeLessThan(THUMBNAIL_SIZE.height);
        }
    });
    fc.assert(property, { seed: 1 });
});

test('spacers are not drawn', () => {
    expect(layoutThumbnail([{ kind: 'spacer', x: 0, y: 0, w: 1, h: 1 }], 4)).toEqual([]);
});
