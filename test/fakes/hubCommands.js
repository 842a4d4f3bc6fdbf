import clamp from 'lodash/clamp';
import { number, object, string } from 'yup';

const VOLUME_STEP = 5;

const percentage = number().required().min(0).max(100);
const level = percentage.integer();
const temperature = number().required().min(-460).max(10000);
const modeName = string().required();

function defineConstant(immediate, afterTravel) {
    return { getChanges: () => ({ immediate, afterTravel }) };
}

function defineSetter(attribute, argumentSchema, getSideEffects) {
    return {
        argumentSchema,
        getChanges: (value) => ({ immediate: { [attribute]: value, ...getSideEffects?.(value) } }),
    };
}

function defineVolumeStep(delta) {
    return { getChanges: (_, { volume }) => ({ immediate: { volume: clamp(volume + delta, 0, 100) } }) };
}

function getSwitchState(value) {
    return value > 0 ? 'on' : 'off';
}

function getShadeState(shadeLevel) {
    return { 0: 'closed', 100: 'open' }[shadeLevel] ?? 'partially open';
}

// Some shades report their position as `level` instead of `shadeLevel`.
function getShadeChanges(targetLevel, values) {
    return {
        immediate: { windowShade: targetLevel > (values.shadeLevel ?? values.level) ? 'opening' : 'closing' },
        afterTravel: { shadeLevel: targetLevel, level: targetLevel, windowShade: getShadeState(targetLevel) },
    };
}

const doorCommands = {
    open: defineConstant({ door: 'opening' }, { door: 'open', contact: 'open' }),
    close: defineConstant({ door: 'closing' }, { door: 'closed', contact: 'closed' }),
};

const muteCommands = { mute: defineConstant({ mute: 'muted' }), unmute: defineConstant({ mute: 'unmuted' }) };

const splitThermostatCommands = {
    thermostatMode: {
        setThermostatMode: defineSetter('thermostatMode', modeName),
        off: defineConstant({ thermostatMode: 'off' }),
        heat: defineConstant({ thermostatMode: 'heat' }),
        cool: defineConstant({ thermostatMode: 'cool' }),
        auto: defineConstant({ thermostatMode: 'auto' }),
        emergencyHeat: defineConstant({ thermostatMode: 'emergency heat' }),
    },
    thermostatHeatingSetpoint: { setHeatingSetpoint: defineSetter('heatingSetpoint', temperature) },
    thermostatCoolingSetpoint: { setCoolingSetpoint: defineSetter('coolingSetpoint', temperature) },
    thermostatFanMode: {
        setThermostatFanMode: defineSetter('thermostatFanMode', modeName),
        fanAuto: defineConstant({ thermostatFanMode: 'auto' }),
        fanOn: defineConstant({ thermostatFanMode: 'on' }),
        fanCirculate: defineConstant({ thermostatFanMode: 'circulate' }),
    },
};

/**
 * Commands by capability. `getChanges(firstArgument, currentValues)` returns the attribute values that change
 * immediately and after the travel time. The hub skips attributes that the component lacks.
 */
export const HUB_COMMANDS = {
    switch: { on: defineConstant({ switch: 'on' }), off: defineConstant({ switch: 'off' }) },
    switchLevel: {
        setLevel: defineSetter('level', level, (value) => ({
            switch: getSwitchState(value),
            windowShade: getShadeState(value),
        })),
    },
    colorControl: {
        setHue: defineSetter('hue', percentage),
        setSaturation: defineSetter('saturation', percentage),
        setColor: {
            argumentSchema: object({ hue: percentage, saturation: percentage }).required(),
            getChanges: ({ hue, saturation }) => ({ immediate: { hue, saturation, switch: 'on' } }),
        },
    },
    colorTemperature: {
        setColorTemperature: defineSetter(
            'colorTemperature',
            number().required().integer().min(1).max(30000),
        ),
    },
    lock: {
        lock: defineConstant({}, { lock: 'locked' }),
        unlock: defineConstant({}, { lock: 'unlocked' }),
        unlatch: defineConstant({}, { lock: 'unlatched' }),
    },
    ...splitThermostatCommands,
    thermostat: Object.assign({}, ...Object.values(splitThermostatCommands)),
    airConditionerMode: { setAirConditionerMode: defineSetter('airConditionerMode', modeName) },
    airConditionerFanMode: { setFanMode: defineSetter('fanMode', modeName) },
    doorControl: doorCommands,
    garageDoorControl: doorCommands,
    windowShade: {
        open: { getChanges: (_, values) => getShadeChanges(100, values) },
        close: { getChanges: (_, values) => getShadeChanges(0, values) },
        pause: defineConstant({ windowShade: 'partially open' }, {}),
    },
    windowShadeLevel: { setShadeLevel: { argumentSchema: level, getChanges: getShadeChanges } },
    valve: { open: defineConstant({ valve: 'open' }), close: defineConstant({ valve: 'closed' }) },
    fanSpeed: {
        setFanSpeed: defineSetter('fanSpeed', number().required().integer().min(0), (value) => ({
            switch: getSwitchState(value),
        })),
    },
    mediaPlayback: {
        play: defineConstant({ playbackStatus: 'playing' }),
        pause: defineConstant({ playbackStatus: 'paused' }),
        stop: defineConstant({ playbackStatus: 'stopped' }),
    },
    mediaTrackControl: { nextTrack: defineConstant({}), previousTrack: defineConstant({}) },
    audioVolume: {
        setVolume: defineSetter('volume', level),
        volumeUp: defineVolumeStep(VOLUME_STEP),
        volumeDown: defineVolumeStep(-VOLUME_STEP),
    },
    audioMute: { ...muteCommands, setMute: defineSetter('mute', modeName.oneOf(['muted', 'unmuted'])) },
    videoCamera: {
        ...muteCommands,
        on: defineConstant({ camera: 'on' }),
        off: defineConstant({ camera: 'off' }),
    },
    refresh: { refresh: defineConstant({}) },
};

export function computeOperatingState({ thermostatMode, temperature, heatingSetpoint, coolingSetpoint }) {
    if (['heat', 'emergency heat', 'auto'].includes(thermostatMode) && temperature < heatingSetpoint) {
        return 'heating';
    }
    return ['cool', 'auto'].includes(thermostatMode) && temperature > coolingSetpoint ? 'cooling' : 'idle';
}
