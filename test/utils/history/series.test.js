import { getChartPaths } from '../../../utils/history/chartPaths';
import { appendState, listIntervals } from '../../../utils/history/series';

const HOUR_MS = 3_600_000;
const FRAME = { width: 100, height: 50, lineTop: 10, lineBottom: 40 };

const buildState = (value, timeMs) => ({ value, updatedAt: new Date(timeMs).toISOString() });

describe('history series', () => {
    test.each([
        ['numbers', (index) => index, 97],
        ['words', (index) => (index % 2 ? 'open' : 'closed'), 50],
    ])('a week of live %s stays bounded and ends on the latest value', (_kind, getValue, expectedLength) => {
        const states = Array.from({ length: 10_080 }, (_, index) =>
            buildState(getValue(index), index * 60_000),
        );
        const points = states.reduce(appendState, []);
        expect(points).toHaveLength(expectedLength);
        expect(points.at(-1).value).toBe(states.at(-1).value);
    });

    test.each([
        ['an unknown value', buildState(null, 2 * HOUR_MS)],
        ['a repeated value', buildState('open', 2 * HOUR_MS)],
        ['an older value', buildState('closed', 0)],
        ['a value with no time', { value: 'closed' }],
    ])('%s adds no point', (_name, state) => {
        const points = [{ timeMs: HOUR_MS, value: 'open' }];
        expect(appendState(points, state)).toBe(points);
    });

    test('intervals cover only the last 24 hours', () => {
        const points = [0, 2, 10].map((hour) => ({ timeMs: hour * HOUR_MS, value: hour }));
        expect(listIntervals(points, 30 * HOUR_MS)).toEqual([
            { value: 2, startMs: 6 * HOUR_MS, endMs: 10 * HOUR_MS },
            { value: 10, startMs: 10 * HOUR_MS, endMs: 30 * HOUR_MS },
        ]);
    });

    test('a constant series with no duration has a valid path', () => {
        const interval = { value: 5, startMs: 0, endMs: 0 };
        expect(getChartPaths([interval, interval], FRAME).linePath).toMatch(/^M 0 25\.0[Q \d.]+$/);
    });
});
