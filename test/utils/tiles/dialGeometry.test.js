import { getArcPoint, getDraggedSetpoint } from '../../../utils/tiles/dialGeometry';

const RANGE = { minimum: 10, maximum: 30 };
const DIAL = { ...RANGE, setpoints: [{ attribute: 'heatingSetpoint', value: 20, step: 0.5, ...RANGE }] };

function getValueAfterDrag(ratio, previousValue) {
    const [origin, point] = [0.5, ratio].map((arcRatio) => getArcPoint(arcRatio, 0.92));
    return getDraggedSetpoint(DIAL, origin, point, { heatingSetpoint: previousValue }).value;
}

test('a drag along the ring selects the nearest step', () => {
    expect(getValueAfterDrag(0.58, 21)).toBe(21.5);
});

test('a drag past the minimum and across the opening stays at the minimum', () => {
    expect(getValueAfterDrag(1, RANGE.minimum)).toBe(RANGE.minimum);
});

test('a drag past the maximum and across the opening stays at the maximum', () => {
    expect(getValueAfterDrag(0, RANGE.maximum)).toBe(RANGE.maximum);
});
