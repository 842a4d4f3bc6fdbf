import { runInThisContext } from 'node:vm';
import { act, render, screen } from '@testing-library/react-native';
import { useCalendars } from 'expo-localization';
import TileFace from '../../../components/Tiles/TileFace';
import { DEFAULT_THEME } from '../../../constants/tokens';
import { createPalette } from '../../../utils/palette';
import { buildGarageDoor, buildStates, withDevice } from '../../support/panelFixtures';

jest.mock('expo-localization', () => ({ useCalendars: jest.fn() }));

function renderTile(entry, now) {
    jest.useFakeTimers({ now });
    render(<TileFace {...entry} palette={createPalette(DEFAULT_THEME)} width={300} height={150} />);
}

function renderClock(now, uses24hourClock) {
    useCalendars.mockReturnValue([{ uses24hourClock }]);
    renderTile({ tile: { kind: 'clock' } }, now);
}

describe('a clock tile', () => {
    // Jest gives each test file a copy of process.env, and only the original controls the time zone.
    const processEnvironment = runInThisContext('process.env');
    const { timeZone: originalTimeZone } = Intl.DateTimeFormat().resolvedOptions();
    afterEach(() => {
        processEnvironment.TZ = originalTimeZone;
    });

    test.each([
        [true, '00:04'],
        [false, '12:04'],
    ])('with uses24hourClock %s reads "%s" after midnight', (uses24hourClock, expectedText) => {
        renderClock(new Date(2027, 0, 8, 0, 4), uses24hourClock);
        expect(screen.getByText(expectedText)).toBeOnTheScreen();
        expect(screen.queryAllByText('AM')).toHaveLength(uses24hourClock ? 0 : 1);
    });

    test('turns over on the minute', () => {
        renderClock(new Date(2027, 0, 8, 19, 42, 45), true);
        act(() => jest.advanceTimersByTime(14_999));
        expect(screen.getByText('19:42')).toBeOnTheScreen();

        act(() => jest.advanceTimersByTime(1));
        expect(screen.getByText('19:43')).toBeOnTheScreen();
    });

    test('follows a daylight-saving change', () => {
        processEnvironment.TZ = 'America/New_York';
        renderClock(new Date('2027-03-14T06:59:00Z'), true);
        expect(screen.getByText('01:59')).toBeOnTheScreen();

        act(() => jest.advanceTimersByTime(60_000));
        expect(screen.getByText('03:00')).toBeOnTheScreen();
    });
});

test('an open door counts the minutes since it opened', () => {
    const lastStatus = buildStates({ door: 'open' }, '2027-01-08T19:30:00Z');
    renderTile(withDevice(buildGarageDoor(), { lastStatus }), new Date('2027-01-08T19:42:00Z'));
    expect(screen.getByText('Open · 12 min')).toBeOnTheScreen();

    act(() => jest.advanceTimersByTime(60_000));
    expect(screen.getByText('Open · 13 min')).toBeOnTheScreen();
});
