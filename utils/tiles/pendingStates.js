import { getAttributeState, isSameAttribute } from './deviceStates';

function getPowerValues(value, { capability }) {
    return { [capability === 'videoCamera' ? 'camera' : 'switch']: value };
}

/** The values that each command should produce, by attribute, as a function of its first argument. */
const COMMAND_EFFECTS = {
    on: (_, command) => getPowerValues('on', command),
    off: (_, command) => getPowerValues('off', command),
    setLevel: (level) => ({ level, switch: level > 0 ? 'on' : 'off' }),
    setColorTemperature: (colorTemperature) => ({ colorTemperature }),
    setColor: ({ hue, saturation }) => ({ hue, saturation }),
    setThermostatMode: (thermostatMode) => ({ thermostatMode }),
    setThermostatFanMode: (thermostatFanMode) => ({ thermostatFanMode }),
    setHeatingSetpoint: (heatingSetpoint) => ({ heatingSetpoint }),
    setCoolingSetpoint: (coolingSetpoint) => ({ coolingSetpoint }),
    setAirConditionerMode: (airConditionerMode) => ({ airConditionerMode }),
    setFanMode: (fanMode) => ({ fanMode }),
    setFanSpeed: (fanSpeed) => ({ fanSpeed }),
    setShadeLevel: (shadeLevel) => ({ shadeLevel }),
    setVolume: (volume) => ({ volume }),
    lock: () => ({ lock: 'locked' }),
    unlock: () => ({ lock: 'unlocked' }),
    open: () => ({ door: 'open', valve: 'open', windowShade: 'open' }),
    close: () => ({ door: 'closed', valve: 'closed', windowShade: 'closed' }),
    play: () => ({ playbackStatus: 'playing' }),
    pause: () => ({ playbackStatus: 'paused' }),
    mute: () => ({ mute: 'muted' }),
    unmute: () => ({ mute: 'unmuted' }),
};

// These results are shown only once the hub has confirmed them.
const TRANSITIONAL_VALUES = { locked: 'locking', unlocked: 'unlocking', open: 'opening', closed: 'closing' };

export function isTransitionalValue(value) {
    return Object.values(TRANSITIONAL_VALUES).includes(value);
}

/**
 * Returns `pendingStates` with the effects of `command`. Each is drawn with its `value` until the hub
 * reports a change. `fields` holds its `commandId`, and `isDraft` if the command is not sent yet.
 */
export function addPendingStates(pendingStates, { device, component, command }, fields) {
    const effects = COMMAND_EFFECTS[command.command]?.(command.arguments[0], command) ?? {};
    const addedStates = device.lastStatus
        .filter((state) => state.component === component && state.attribute in effects)
        .flatMap((state) => {
            const { attribute } = state;
            const expectedValue = effects[attribute];
            const replacedState = pendingStates.find((pending) => isSameAttribute(pending, state));
            if (!replacedState && state.value === expectedValue) return [];

            const supersededValues = [...(replacedState?.supersededValues ?? [])];
            if (replacedState && !replacedState.isDraft) supersededValues.push(replacedState.expectedValue);
            const value = TRANSITIONAL_VALUES[expectedValue] ?? expectedValue;
            return [{ component, attribute, value, expectedValue, supersededValues, ...fields }];
        });
    const keptStates = pendingStates.filter(
        (pending) => !addedStates.some((added) => isSameAttribute(added, pending)),
    );
    return [...keptStates, ...addedStates];
}

/** A repeat of the previous state, or the result of an earlier command, does not settle a pending state. */
export function isSettled(pendingState, previousDevice, nextDevice) {
    const previous = getAttributeState(previousDevice, pendingState);
    const next = getAttributeState(nextDevice, pendingState);
    const hasChanged =
        next.value !== previous.value || Date.parse(next.updatedAt) > Date.parse(previous.updatedAt);
    const isSuperseded =
        next.value !== pendingState.expectedValue && pendingState.supersededValues.includes(next.value);
    return !pendingState.isDraft && hasChanged && !isSuperseded;
}
