import { BUILT_IN_THEME, buildLocation, buildPanelSummary } from './fixtures';

const PERCENT_RANGE = { minimum: 0, maximum: 100, step: 1, unit: '%' };
const CELSIUS_RANGE = { minimum: 10, maximum: 30, step: 0.5, unit: 'C' };

function buildSpecs(capability, ...commands) {
    return commands.map((command) => ({ capability, command }));
}

/** `values` maps an attribute name to its value, or to `[value, unit]`. */
export function buildStates(values, updatedAt) {
    return Object.entries(values).map(([attribute, entry]) => {
        const [value, unit] = [entry].flat();
        return { component: 'main', capability: attribute, attribute, value, unit, updatedAt };
    });
}

/** Returns `{tile, device}`. The tile shows the first attribute of `values`. */
export function buildDeviceTile(label, controlType, values, commands = []) {
    const id = label.toLowerCase().replaceAll(' ', '-');
    const lastStatus = buildStates(values);
    const { component, capability, attribute } = lastStatus[0];
    return {
        device: {
            id,
            label,
            category: 'Other',
            components: [{ id: 'main' }],
            supported: true,
            health: 'online',
            lastStatus,
        },
        tile: {
            id: `${id}-${attribute}`,
            kind: 'device',
            deviceId: id,
            component,
            capability,
            attribute,
            controlType,
            commands,
        },
    };
}

export function withTile(entry, fields) {
    return { ...entry, tile: { ...entry.tile, ...fields } };
}

export function withDevice(entry, fields) {
    return { ...entry, device: { ...entry.device, ...fields } };
}

export function buildSwitch(value = 'off', label = 'Coffee') {
    return buildDeviceTile(label, 'switch', { switch: value }, buildSpecs('switch', 'on', 'off'));
}

export function buildLight(values) {
    return buildDeviceTile('Pendants', 'light', { switch: 'on', level: 72, ...values }, [
        ...buildSpecs('switch', 'on', 'off'),
        { capability: 'switchLevel', command: 'setLevel', ...PERCENT_RANGE },
        { capability: 'colorTemperature', command: 'setColorTemperature', minimum: 2700, maximum: 5000 },
    ]);
}

export function buildLock(value = 'locked') {
    return buildDeviceTile(
        'Front door',
        'lock',
        { lock: value, battery: [84, '%'] },
        buildSpecs('lock', 'lock', 'unlock'),
    );
}

export function buildGarageDoor(value = 'closed') {
    return buildDeviceTile('Garage', 'door', { door: value }, buildSpecs('doorControl', 'open', 'close'));
}

export function buildShade(values) {
    return buildDeviceTile('Blind', 'shade', { windowShade: 'partially open', shadeLevel: 60, ...values }, [
        ...buildSpecs('windowShade', 'open', 'close'),
        { capability: 'windowShadeLevel', command: 'setShadeLevel', ...PERCENT_RANGE },
    ]);
}

export function buildFan(fanSpeed) {
    return buildDeviceTile('Fan', 'fan', { fanSpeed }, [
        { capability: 'fanSpeed', command: 'setFanSpeed', minimum: 0, maximum: 3, step: 1 },
    ]);
}

export function buildSpeaker(values) {
    return buildDeviceTile('Speaker', 'speaker', { playbackStatus: 'playing', volume: 30, ...values }, [
        ...buildSpecs('mediaPlayback', 'play', 'pause'),
        { capability: 'audioVolume', command: 'setVolume', ...PERCENT_RANGE },
    ]);
}

export function buildContactSensor(value = 'closed') {
    return buildDeviceTile('Patio door', 'status', { contact: value });
}

export function buildThermostat(values, range = CELSIUS_RANGE) {
    const defaultValues = {
        thermostatMode: 'heat',
        heatingSetpoint: 21,
        coolingSetpoint: 25,
        temperature: 20.4,
    };
    return buildDeviceTile('Thermostat', 'thermostat', { ...defaultValues, ...values }, [
        {
            capability: 'thermostatMode',
            command: 'setThermostatMode',
            values: ['off', 'heat', 'cool', 'auto'],
        },
        { capability: 'thermostatHeatingSetpoint', command: 'setHeatingSetpoint', ...range },
        { capability: 'thermostatCoolingSetpoint', command: 'setCoolingSetpoint', ...range },
    ]);
}

/** Builds a PanelSnapshot from `{tile, device?}` entries, three to a row. */
export function buildSnapshot(entries, overrides) {
    return {
        panel: buildPanelSummary({ columns: 3 }),
        location: buildLocation(),
        theme: BUILT_IN_THEME,
        tiles: entries.map(({ tile }, index) => ({
            x: index % 3,
            y: Math.floor(index / 3),
            w: 1,
            h: 1,
            iconId: '',
            ...tile,
        })),
        devices: entries.flatMap(({ device }) => device ?? []),
        scenes: [],
        mediaSources: [],
        role: 'owner',
        connectorState: 'trial',
        serverTime: new Date().toISOString(),
        ...overrides,
    };
}
