import { getCanvasMetrics } from '../../../utils/editor/canvasMetrics';
import { getGridMetrics, getGridSize } from '../../../utils/gridLayout';

const PHONE_WIDTH_PX = 350;

test('a panel that fits has the same cells as in Panel View', () => {
    const panel = { columns: 3, tileSizePx: 110, spacerPx: 10 };
    const expectedMetrics = { ...getGridMetrics(panel, PHONE_WIDTH_PX), scale: 1, canZoom: false };
    expect(getCanvasMetrics(panel, PHONE_WIDTH_PX, false)).toEqual(expectedMetrics);
});

describe.each([60, 300])('12 columns of %i px on a phone', (tileSizePx) => {
    const panel = { columns: 12, tileSizePx, spacerPx: 10 };

    test('stay 12 columns of touch targets', () => {
        const { columnCount, cellWidth } = getCanvasMetrics(panel, PHONE_WIDTH_PX, false);
        expect(columnCount).toBe(12);
        expect(cellWidth).toBeGreaterThanOrEqual(44);
    });

    test('fit the screen when zoomed out', () => {
        expect(getGridSize([], getCanvasMetrics(panel, PHONE_WIDTH_PX, true)).width).toBeCloseTo(
            PHONE_WIDTH_PX,
            0,
        );
    });
});

test('a wall panel that scrolls sideways on a phone keeps 100 px cells', () => {
    const panel = { columns: 8, tileSizePx: 140, spacerPx: 10 };
    expect(getCanvasMetrics(panel, PHONE_WIDTH_PX, false).cellWidth).toBeCloseTo(100);
});
