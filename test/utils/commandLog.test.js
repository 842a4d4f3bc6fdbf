import { describeLoggedAction, describeLoggedFailure, groupLogsByDay } from '../../utils/commandLog';

test.each([
    ['on', [], 'ok', 'Turned on Lamp'],
    ['setLevel', [0], 'ok', 'Set Lamp to 0%'],
    ['setLevel', [40], 'failed', 'Tried to set Lamp to 40%'],
    ['setThermostatMode', ['energySaveHeat'], 'ok', 'Set Lamp to energy save heat'],
    ['setColor', [{ hue: 10 }], 'ok', 'Changed the color of Lamp'],
    ['setLevel', [], 'denied', 'Tried to change Lamp'],
    ['setLevel', [{ toString: 1 }], 'denied', 'Tried to change Lamp'],
    ['constructor', [1], 'denied', 'Tried to change Lamp'],
])('describes %s %j with the result %s', (command, commandArguments, result, expected) => {
    expect(describeLoggedAction({ command, arguments: commandArguments, result, targetLabel: 'Lamp' })).toBe(
        expected,
    );
});

test.each([
    ['ok', undefined, null],
    ['denied', 'pinRequired', 'Denied: PIN needed'],
    ['failed', 'commandFailed', 'Failed'],
])('describes the result %s with the code %s', (result, errorCode, expected) => {
    expect(describeLoggedFailure({ result, errorCode })).toBe(expected);
});

test('groups logs by local day', () => {
    const times = [
        '2027-01-03T09:00',
        '2027-01-03T00:00',
        '2027-01-02T23:59',
        '2027-01-01T12:00',
        '2026-12-31T12:00',
    ];

    const sections = groupLogsByDay(
        times.map((at) => ({ at })),
        Date.parse('2027-01-03T10:00'),
    );

    expect(sections.map(({ title, data }) => [title, data.length])).toEqual([
        ['today', 2],
        ['yesterday', 1],
        ['Fri, Jan 1', 1],
        ['Thu, Dec 31, 2026', 1],
    ]);
});
