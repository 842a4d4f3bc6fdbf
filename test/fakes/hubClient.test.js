import { buildLocation } from '../../dev/demo/location';
import { DELAYED_MODE_LATENCY_MS, FakeHubClient, TRAVEL_TIME_MS } from './hubClient';

let hub;
let events;

const findDevice = (label) => hub.getLocation('first').devices.find((device) => device.label === label);
const getValue = (label, capability, attribute) => findDevice(label).status.main[capability][attribute].value;
const sendCommand = (label, capability, command, ...args) =>
    hub.sendCommand(findDevice(label).deviceId, { capability, command, arguments: args });

beforeEach(() => {
    jest.useFakeTimers();
    const locations = ['first', 'second'].map((name) =>
        buildLocation({ locationId: name, name }, new Date()),
    );
    hub = new FakeHubClient({ locations });
    events = [];
    hub.subscribe((event) => events.push(event));
});

afterEach(() => jest.clearAllTimers());

describe('commands', () => {
    it('switches a dimmer off at level 0', async () => {
        await sendCommand('Kitchen pendants', 'switchLevel', 'setLevel', 0);
        expect(events).toMatchObject([
            { attribute: 'level', value: 0, unit: '%' },
            { attribute: 'switch', value: 'off' },
        ]);
    });

    it('confirms a lock after the travel time', async () => {
        await sendCommand('Front door', 'lock', 'unlock');
        expect(events).toEqual([]);
        jest.advanceTimersByTime(TRAVEL_TIME_MS);
        expect(events).toMatchObject([{ attribute: 'lock', value: 'unlocked' }]);
    });

    it('stops a moving shade on pause', async () => {
        await sendCommand('Bay window', 'windowShade', 'close');
        await sendCommand('Bay window', 'windowShade', 'pause');
        jest.advanceTimersByTime(TRAVEL_TIME_MS);
        expect(events.map(({ value }) => value)).toEqual(['closing', 'partially open']);
    });

    it('starts heating when the setpoint of a composite thermostat exceeds the temperature', async () => {
        await sendCommand('Upstairs thermostat', 'thermostat', 'setHeatingSetpoint', 22);
        expect(getValue('Upstairs thermostat', 'thermostat', 'thermostatOperatingState')).toBe('heating');
    });

    it('changes only the addressed component', async () => {
        const { deviceId } = findDevice('Garden relay');
        await hub.sendCommand(deviceId, { component: 'relay2', capability: 'switch', command: 'on' });
        expect(events).toMatchObject([{ componentId: 'relay2', value: 'on' }]);
    });

    it.each([
        ['an out-of-range argument', ['Kitchen pendants', 'switchLevel', 'setLevel', 101], 'invalidCommand'],
        [
            'a number sent as a string',
            ['Kitchen pendants', 'switchLevel', 'setLevel', '40'],
            'invalidCommand',
        ],
        ['a capability that the device lacks', ['Floor lamp', 'lock', 'unlock'], 'invalidCommand'],
        ['an offline device', ['Shed heater', 'switch', 'off'], 'deviceOffline'],
    ])('rejects %s', async (_, request, code) => {
        await expect(sendCommand(...request)).rejects.toMatchObject({ code });
        expect(events).toEqual([]);
    });

    it('applies the commands of every demo scene', async () => {
        for (const { sceneId } of hub.getLocation('first').scenes) await hub.executeScene('first', sceneId);
        jest.advanceTimersByTime(TRAVEL_TIME_MS);
        expect(getValue('Garage door', 'doorControl', 'door')).toBe('closed');
    });
});

describe('modes', () => {
    it.each(['unavailable', 'unauthorized'])('rejects calls in %s mode', async (mode) => {
        hub.setMode(mode);
        await expect(hub.listLocations()).rejects.toMatchObject({ code: mode });
    });

    it('limits a mode to the given location', async () => {
        hub.setMode('unavailable', 'first');
        await expect(hub.listDevices('first')).rejects.toMatchObject({ code: 'unavailable' });
        await expect(hub.listDevices('second')).resolves.not.toHaveLength(0);
    });

    it('applies a command without an event in dropEvents mode', async () => {
        hub.setMode('dropEvents');
        await sendCommand('Floor lamp', 'switch', 'on');
        expect(getValue('Floor lamp', 'switch', 'switch')).toBe('on');
        expect(events).toEqual([]);
    });

    it('delays the response and then the event in delayed mode', async () => {
        hub.setMode('delayed');
        await Promise.all([
            sendCommand('Floor lamp', 'switch', 'on'),
            jest.advanceTimersByTimeAsync(DELAYED_MODE_LATENCY_MS),
        ]);
        expect(events).toEqual([]);
        jest.advanceTimersByTime(DELAYED_MODE_LATENCY_MS);
        expect(events).toMatchObject([{ value: 'on' }]);
    });
});
