import { listEndPresets } from '../../utils/shares';

const SUNDAY_END = new Date('2027-01-10T23:59:59.999').toISOString();

test.each([
    ['Monday', '2027-01-04T08:00', 'After the weekend'],
    ['Saturday', '2027-01-09T23:30', 'After the weekend'],
    ['Sunday', '2027-01-10T08:00', 'Tonight'],
])('on a %s, one preset ends with the coming Sunday', (_weekday, now, expectedLabel) => {
    const presets = listEndPresets(Date.parse(now)).filter(({ endsAt }) => endsAt === SUNDAY_END);

    expect(presets).toMatchObject([{ label: expectedLabel }]);
});
