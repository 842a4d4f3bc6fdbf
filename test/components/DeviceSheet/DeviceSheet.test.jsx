import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
    buildContactSensor,
    buildFan,
    buildGarageDoor,
    buildLight,
    buildShade,
    buildSpeaker,
    buildStates,
    buildSwitch,
    buildThermostat,
    withDevice,
    withTile,
} from '../../support/panelFixtures';
import { advanceTime } from '../../support/renderApp';
import { pressButton, renderPanel } from '../../support/renderPanel';

const getPastTime = (hourCount) => new Date(Date.now() - hourCount * 3_600_000).toISOString();

async function renderSheet(entry) {
    const server = await renderPanel([entry]);
    await pressButton(new RegExp(`^${entry.tile.label ?? entry.device.label},`), 'longPress');
    return server;
}

async function performDrag(testId, points, finalState = State.END) {
    const events = [
        { ...points[0], state: State.BEGAN },
        ...points.map((point) => ({ ...point, state: State.ACTIVE })),
        { ...points.at(-1), state: finalState },
    ];
    act(() => fireGestureHandler(getByGestureTestId(testId), events));
    await advanceTime(100);
}

describe('sliders', () => {
    test.each([
        ['setLevel', buildLight()],
        ['setShadeLevel', buildShade()],
        ['setVolume', buildSpeaker()],
    ])('a drag sends one %s, on release', async (expectedCommand, entry) => {
        const server = await renderSheet(entry);
        await performDrag('percentSlider', [{ y: 20 }, { y: 60 }, { y: 118 }]);
        expect(server.listCommands()).toEqual([[expectedCommand, 50]]);
    });

    test('a canceled drag sends nothing', async () => {
        const server = await renderSheet(buildLight());
        await performDrag('percentSlider', [{ y: 20 }, { y: 118 }], State.CANCELLED);

        expect(server.listCommands()).toEqual([]);
        expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: 72 });
    });

    test('a screen reader adjusts the value in steps', async () => {
        const server = await renderSheet(buildLight());
        fireEvent(screen.getByRole('slider', { name: 'Brightness' }), 'accessibilityAction', {
            nativeEvent: { actionName: 'increment' },
        });
        await advanceTime(1_000);
        expect(server.listCommands()).toEqual([['setLevel', 77]]);
    });
});

describe('the thermostat sheet', () => {
    test.each([
        [21, { minimum: 10, maximum: 30, step: 0.5, unit: 'C' }, 21.5],
        [74.9, { minimum: 45, maximum: 90, step: 1, unit: 'F' }, 75],
    ])('"+" at %d within %j sends %d', async (heatingSetpoint, range, expectedValue) => {
        const server = await renderSheet(buildThermostat({ heatingSetpoint }, range));
        await pressButton('Raise target');
        await advanceTime(1_000);
        expect(server.listCommands()).toEqual([['setHeatingSetpoint', expectedValue]]);
    });

    test('auto mode has a stepper for each setpoint', async () => {
        const server = await renderSheet(buildThermostat({ thermostatMode: 'auto' }));
        await pressButton('Lower heat target');
        await pressButton('Raise cool target');
        await advanceTime(1_000);
        expect(server.listCommands()).toEqual([
            ['setHeatingSetpoint', 20.5],
            ['setCoolingSetpoint', 25.5],
        ]);
    });

    test.each([
        ['the ring', { translationX: 110, translationY: -110 }, [['setHeatingSetpoint', 20]]],
        ['the center', { translationX: 0, translationY: -110 }, []],
    ])('a drag from %s to the top of the dial', async (_origin, translation, expectedCommands) => {
        const server = await renderSheet(buildThermostat());
        const point = { x: 120, y: 10, ...translation };
        await performDrag('dial', [point, point]);
        expect(server.listCommands()).toEqual(expectedCommands);
    });

    test("a drag replaces a stepper's value that is not sent yet", async () => {
        const server = await renderSheet(buildThermostat());
        const point = { x: 120, y: 10, translationX: 110, translationY: -110 };
        await pressButton('Raise target');
        await performDrag('dial', [point, point]);
        await advanceTime(1_000);
        expect(server.listCommands()).toEqual([['setHeatingSetpoint', 20]]);
    });
});

describe('the door sheet', () => {
    test('names the door on the button that closes it', async () => {
        const server = await renderSheet(buildGarageDoor('open'));
        fireEvent.press(screen.getByText('Close door'));
        await advanceTime(100);
        expect(server.listCommands()).toEqual([['close']]);
    });

    test('asks for a confirmation before opening', async () => {
        const server = await renderSheet(buildGarageDoor('closed'));
        await pressButton('Open door');

        expect(screen.getByText('Open Garage?')).toBeOnTheScreen();
        expect(server.listCommands()).toEqual([]);
    });
});

describe('choices', () => {
    test.each([
        ['Cool', buildThermostat(), ['setThermostatMode', 'cool']],
        ['High', buildFan(1), ['setFanSpeed', 3]],
        ['Daylight', buildLight(), ['setColorTemperature', 5000]],
    ])('"%s" sends a value that the device supports', async (name, entry, expectedCommand) => {
        const server = await renderSheet(entry);
        fireEvent.press(screen.getByRole('radio', { name }));
        await advanceTime(100);
        expect(server.listCommands()).toEqual([expectedCommand]);
    });

    test('a speaker offers only the commands that it has', async () => {
        await renderSheet(buildSpeaker());
        expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: /Next track|Mute|Turn o/ })).toBeNull();
    });
});

describe('information', () => {
    test('the other readings are listed with the time of their last change', async () => {
        const lastStatus = buildStates({ switch: 'on', power: [1240, 'W'], energy: null }, getPastTime(2.5));
        await renderSheet(withDevice(buildSwitch(), { lastStatus }));

        expect(screen.getByText('1.24 kW')).toBeOnTheScreen();
        expect(screen.getByText('2 h ago')).toBeOnTheScreen();
        expect(screen.queryByText('Energy')).toBeNull();
    });

    test('a sensor without live events is marked, and its sheet says how often it updates', async () => {
        await renderPanel([withTile(buildContactSensor(), { isDelayed: true })]);
        await pressButton('Patio door, Closed, last known state');
        expect(screen.getByText('Updates about every 30 minutes.')).toBeOnTheScreen();
    });

    test('an offline device gives its last value and age, and no controls', async () => {
        const lastStatus = buildStates({ switch: 'on' }, getPastTime(3.5));
        await renderSheet(
            withDevice(buildSwitch(), { health: 'offline', healthChangedAt: getPastTime(2.5), lastStatus }),
        );

        expect(screen.getByText('Offline for 2 h. This is its last known state.')).toBeOnTheScreen();
        expect(screen.getByText('On')).toBeOnTheScreen();
        expect(screen.getByText('Changed 3 h ago')).toBeOnTheScreen();
        expect(screen.queryByText('Turn off')).toBeNull();
    });

    test.each([
        'Upstairs Guest Bathroom Window Left',
        '위층 손님 욕실 창문',
        'חלון חדר האמבטיה',
        '🎄 Tree 🎁',
    ])('the label "%s" is whole for screen readers and in the sheet', async (label) => {
        await renderSheet(withTile(buildSwitch(), { label }));
        expect(screen.getByRole('heading', { name: label })).not.toHaveProp('numberOfLines');
    });
});
