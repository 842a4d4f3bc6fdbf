import { STATUS_COLORS } from '../../constants/tokens';

const { success, warning, water } = STATUS_COLORS;

const SOUNDING_STATE = { text: 'Sounding', tone: 'alarm' };
const POWER_STATES = { on: { text: 'On', tone: 'on' }, off: { text: 'Off' } };
const UNLOCKED_STATE = { text: 'Unlocked', tone: 'alert', iconId: 'lock-open-variant' };

/** Attributes whose value is a word. An entry of `states` overrides the attribute's own fields. */
export const ENUM_ATTRIBUTES = {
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
        iconId: 'smoke-detector-variant',
        states: {
            clear: { accent: success },
            detected: { text: 'Smoke detected', tone: 'alarm', iconId: 'smoke-detector-variant-alert' },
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
    alarm: {
        name: 'Siren',
        iconId: 'alarm-light',
        states: {
            off: { text: 'Siren off' },
            siren: SOUNDING_STATE,
            both: SOUNDING_STATE,
            strobe: { text: 'Flashing', tone: 'alarm' },
        },
    },
    sound: {
        name: 'Noise',
        iconId: 'ear-hearing',
        states: { detected: { text: 'Noise', tone: 'on' }, 'not detected': { text: 'Quiet' } },
    },
    acceleration: {
        name: 'Vibration',
        iconId: 'vibrate',
        states: { active: { text: 'Vibration', tone: 'on' }, inactive: { text: 'No vibration' } },
    },
    airQualityHealthConcern: {
        name: 'Air quality',
        iconId: 'air-filter',
        accent: warning,
        states: {
            good: { accent: success },
            unhealthy: { tone: 'alert' },
            veryUnhealthy: { tone: 'alert' },
            hazardous: { tone: 'alert' },
        },
    },
    machineState: {
        name: 'Activity',
        states: {
            run: { text: 'Running', tone: 'on' },
            running: { tone: 'on' },
            pause: { text: 'Paused' },
            stop: { text: 'Stopped' },
        },
    },
    robotCleanerMovement: {
        name: 'Activity',
        states: {
            cleaning: { tone: 'on' },
            homing: { text: 'Returning', tone: 'on' },
            pause: { text: 'Paused' },
            alarm: { text: 'Needs help', tone: 'alert' },
            powerOff: { text: 'Off' },
        },
    },
    mute: { name: 'Sound', states: { unmuted: { text: 'On' } } },
    thermostatMode: { name: 'Thermostat' },
    thermostatOperatingState: { name: 'Activity' },
    thermostatFanMode: { name: 'Fan' },
    airConditionerMode: { name: 'Air conditioner' },
    fanMode: { name: 'Fan' },
};
