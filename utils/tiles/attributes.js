import { STATUS_COLORS } from '../../constants/tokens';
import { formatIdentifier, formatReading } from './valueFormat';

const { cool, heat, lightOn, success, warning, water } = STATUS_COLORS;

const POWER_STATES = { on: { text: 'On', tone: 'on' }, off: { text: 'Off' } };
const UNLOCKED_STATE = { text: 'Unlocked', tone: 'alert', iconId: 'lock-open-variant' };
const TEMPERATURE = { iconId: 'thermometer', accent: heat, maxDecimalCount: 1 };
const PERCENTAGE = { unit: '%', maxDecimalCount: 0 };

/** Presentation of each catalog attribute. An entry of `states` overrides the attribute's own fields. */
const ATTRIBUTES = {
    switch: { name: 'On / off', states: POWER_STATES },
    camera: { name: 'Camera', states: POWER_STATES },
    lock: {
        name: 'Lock',
        iconId: 'lock-question',
        states: {
            locked: { text: 'Locked', iconId: 'lock', accent: success },
            unlocked: UNLOCKED_STATE,
            'unlocked with timeout': UNLOCKED_STATE,
            unlatched: { ...UNLOCKED_STATE, text: 'Unlatched' },
            'not fully locked': { text: 'Jammed', tone: 'alert', iconId: 'lock-alert' },
            unknown: { text: 'Check lock', tone: 'alert', iconId: 'lock-alert' },
            locking: { text: 'Locking…', iconId: 'lock-clock', accent: warning },
            unlocking: { text: 'Unlocking…', iconId: 'lock-clock', accent: warning },
        },
    },
    door: {
        name: 'Door',
        states: {
            open: { text: 'Open', tone: 'alert' },
            opening: { text: 'Opening…', accent: warning },
            closing: { text: 'Closing…', accent: warning },
            unknown: { text: 'Check door', tone: 'alert' },
        },
    },
    windowShade: {
        name: 'Shade',
        accent: water,
        states: {
            closed: { accent: undefined },
            opening: { text: 'Opening…' },
            closing: { text: 'Closing…' },
        },
    },
    valve: {
        name: 'Valve',
        iconId: 'valve',
        states: {
            open: { tone: 'on', iconId: 'valve-open', accent: water },
            opening: { text: 'Opening…', accent: warning },
            closing: { text: 'Closing…', accent: warning },
        },
    },
    playbackStatus: { name: 'Playback', states: { playing: { tone: 'on' } } },
    contact: { name: 'Contact', states: { open: { tone: 'alert' } } },
    motion: {
        name: 'Motion',
        iconId: 'motion-sensor',
        states: { active: { text: 'Motion', tone: 'on' }, inactive: { text: 'No motion' } },
    },
    presence: {
        name: 'Presence',
        iconId: 'home-account',
        states: {
            present: { text: 'Home', accent: success },
            'not present': { text: 'Away', iconId: 'home-export-outline' },
        },
    },
    water: {
        name: 'Leak',
        iconId: 'water',
        states: {
            dry: { iconId: 'water-check', accent: water },
            wet: { text: 'Leak detected', tone: 'alarm', iconId: 'water-alert' },
        },
    },
    smoke: {
        name: 'Smoke',
        iconId: 'smoke-detector',
        states: {
            clear: { accent: success },
            detected: { text: 'Smoke detected', tone: 'alarm', iconId: 'smoke-detector-alert' },
        },
    },
    carbonMonoxide: {
        name: 'Carbon monoxide',
        iconId: 'molecule-co',
        states: {
            clear: { text: 'No CO', accent: success },
            detected: { text: 'CO detected', tone: 'alarm' },
        },
    },
    temperature: { name: 'Temperature', ...TEMPERATURE },
    heatingSetpoint: { name: 'Heating target', ...TEMPERATURE },
    coolingSetpoint: { name: 'Cooling target', ...TEMPERATURE, accent: cool },
    humidity: { name: 'Humidity', iconId: 'water-percent', accent: water, ...PERCENTAGE },
    battery: { name: 'Battery', iconId: 'battery', accent: success, ...PERCENTAGE },
    illuminance: {
        name: 'Light level',
        iconId: 'brightness-5',
        accent: lightOn,
        unit: 'lux',
        maxDecimalCount: 0,
    },
    power: { name: 'Power', iconId: 'lightning-bolt', accent: cool, unit: 'W' },
    energy: { name: 'Energy', iconId: 'meter-electric', accent: cool, unit: 'kWh' },
    level: { name: 'Level', ...PERCENTAGE },
    shadeLevel: { name: 'Position', ...PERCENTAGE },
    volume: { name: 'Volume', iconId: 'volume-high', ...PERCENTAGE },
    mute: { name: 'Sound', states: { unmuted: { text: 'On' } } },
    colorTemperature: { name: 'Color temperature', unit: 'K' },
    thermostatMode: { name: 'Thermostat' },
    thermostatOperatingState: { name: 'Activity' },
    thermostatFanMode: { name: 'Fan' },
    airConditionerMode: { name: 'Air conditioner' },
    fanMode: { name: 'Fan' },
};

export function getAttributeName(attribute) {
    return ATTRIBUTES[attribute]?.name ?? formatIdentifier(attribute);
}

/** Returns `{text, tone, iconId?, accent?}` for an AttributeState, and `reading` if it is a number. */
export function describeAttribute({ attribute, value, unit }) {
    const { iconId, accent, states, unit: defaultUnit, maxDecimalCount } = ATTRIBUTES[attribute] ?? {};
    if (Number.isFinite(value)) {
        const reading = formatReading(value, unit ?? defaultUnit, maxDecimalCount);
        return { text: reading.text, tone: 'off', iconId, accent, reading };
    }
    return {
        text: formatIdentifier(value),
        tone: 'off',
        iconId,
        accent: typeof value === 'string' ? accent : undefined,
        ...states?.[value],
    };
}

export function getStateTone(attribute, value) {
    return describeAttribute({ attribute, value }).tone;
}
