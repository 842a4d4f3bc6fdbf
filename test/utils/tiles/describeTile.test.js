import { describeTile } from '../../../utils/tiles/describeTile';
import {
    buildContactSensor,
    buildDeviceTile,
    buildFan,
    buildGarageDoor,
    buildLight,
    buildLock,
    buildShade,
    buildSpeaker,
    buildSwitch,
    buildThermostat,
    withDevice,
    withTile,
} from '../../support/panelFixtures';

const describeEntry = ({ tile, device }) => describeTile(tile, { device });
const buildReading = (values) => buildDeviceTile('Sensor', 'reading', values);
const buildStatus = (values) => buildDeviceTile('Sensor', 'status', values);

describe('state text, tone and tap command', () => {
    test.each([
        ['Off', 'off', 'on', buildSwitch('off')],
        ['—', 'off', 'on', buildSwitch(null)],
        ['On · 72%', 'on', 'off', buildLight()],
        ['Off', 'off', 'on', buildLight({ switch: 'off' })],
        ['Locked', 'off', 'unlock', buildLock('locked')],
        ['Unlocked', 'alert', 'lock', buildLock('unlocked with timeout')],
        ['Jammed', 'alert', 'lock', buildLock('not fully locked')],
        ['Check lock', 'alert', 'lock', buildLock('unknown')],
        ['—', 'off', 'lock', buildLock(null)],
        ['Open', 'alert', 'close', buildGarageDoor('open')],
        ['Closing…', 'off', undefined, buildGarageDoor('closing')],
        ['60% open', 'off', 'close', buildShade()],
        ['On · Medium', 'on', 'setFanSpeed', buildFan(2)],
        ['Playing · 30%', 'on', 'pause', buildSpeaker()],
        ['Heat to 21° · Now 20.4°', 'off', undefined, buildThermostat()],
        [
            'Heating to 21°',
            'off',
            undefined,
            buildThermostat({ thermostatOperatingState: 'heating', temperature: null }),
        ],
        ['Auto 21°–25° · Now 20.4°', 'off', undefined, buildThermostat({ thermostatMode: 'auto' })],
        ['Off · Now 20.4°', 'off', undefined, buildThermostat({ thermostatMode: 'off' })],
        ['Open', 'alert', undefined, buildContactSensor('open')],
        ['Smoke detected', 'alarm', undefined, buildStatus({ smoke: 'detected' })],
        ['CO detected', 'alarm', undefined, buildStatus({ carbonMonoxide: 'detected' })],
        ['Leak detected', 'alarm', undefined, buildStatus({ water: 'wet' })],
        ['Away', 'off', undefined, buildStatus({ presence: 'not present' })],
        [
            'Slightly unhealthy',
            'off',
            undefined,
            buildStatus({ airQualityHealthConcern: 'slightlyUnhealthy' }),
        ],
        ['20% · Low', 'alert', undefined, buildReading({ battery: [20, '%'] })],
        ['21%', 'off', undefined, buildReading({ battery: [21, '%'] })],
        ['—', 'off', undefined, buildReading({ battery: null })],
        ['Offline', 'off', undefined, withDevice(buildSwitch('on'), { health: 'offline' })],
        [
            'Limited control',
            'off',
            undefined,
            withTile(buildStatus({ health: null }), { controlType: 'health' }),
        ],
    ])('case %#: "%s" has tone %s and tap command %s', (stateText, tone, expectedCommand, entry) => {
        const description = describeEntry(entry);
        expect(description).toMatchObject({ stateText, tone });
        expect(description.tapCommand?.command).toBe(expectedCommand);
    });
});

describe('readings', () => {
    test.each([
        [{ temperature: [19.84, 'C'] }, '19.8 °C'],
        [{ temperature: [-0.04, 'F'] }, '0 °F'],
        [{ power: [0, 'W'] }, '0 W'],
        [{ power: [-1240, 'W'] }, '-1.24 kW'],
        [{ energy: [1930362, 'Wh'] }, '1,930 kWh'],
        [{ illuminance: 12000 }, '12,000 lx'],
    ])('%j reads "%s"', (values, expectedText) => {
        expect(describeEntry(buildReading(values)).stateText).toBe(expectedText);
    });
});

describe('labels and icons', () => {
    test('a tile reads its own component, and is named after it', () => {
        const { tile, device } = buildReading({ temperature: [4, 'C'] });
        device.components.push({ id: 'freezer', label: 'Freezer' });
        device.lastStatus.push({ ...device.lastStatus[0], component: 'freezer', value: -18 });
        expect(describeTile({ ...tile, component: 'freezer' }, { device })).toMatchObject({
            label: 'Sensor freezer',
            stateText: '-18 °C',
        });
    });

    test.each([
        [{ label: 'Coffee maker', category: 'SmartPlug' }, 'coffee-maker'],
        [{ label: 'Outlet 3', category: 'SmartPlug' }, 'power-socket-us'],
        [{ label: 'Outlet 3', category: 'Other' }, 'power'],
    ])('%j defaults to the icon %s', (deviceFields, expectedIconId) => {
        expect(describeEntry(withDevice(buildSwitch(), deviceFields)).iconId).toBe(expectedIconId);
    });

    test("a tile's own label and icon replace the defaults", () => {
        const fields = { label: 'Brew', iconId: 'tea' };
        expect(describeEntry(withTile(buildSwitch(), fields))).toMatchObject(fields);
    });
});

test('in auto mode the heating setpoint cannot reach the cooling setpoint', () => {
    const { dial } = describeEntry(buildThermostat({ thermostatMode: 'auto' }));
    expect(dial.setpoints).toMatchObject([{ maximum: 24.5 }, { minimum: 21.5 }]);
});
