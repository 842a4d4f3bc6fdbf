import { getAttributeState } from '../tiles/deviceStates';
import { ENUM_ATTRIBUTES } from '../tiles/enumAttributes';

const WAKE_VALUES_BY_ATTRIBUTE = { motion: 'active', contact: 'open' };
const UNREACHABLE_HEALTH_VALUES = ['offline', 'removed'];

export function isWakeSensor(device) {
    return device.lastStatus.some(({ attribute }) => attribute in WAKE_VALUES_BY_ATTRIBUTE);
}

function isAlarmState({ attribute, value }) {
    return ENUM_ATTRIBUTES[attribute]?.states?.[value]?.tone === 'alarm';
}

/** An unreachable device is ignored, because its last value could keep the screen on indefinitely. */
export function hasActiveAlarm(devicesById) {
    return Object.values(devicesById).some(
        ({ health, lastStatus }) =>
            !UNREACHABLE_HEALTH_VALUES.includes(health) && lastStatus.some(isAlarmState),
    );
}

function isWakeState(state, isSelectedSensor) {
    return (
        isAlarmState(state) || (isSelectedSensor && WAKE_VALUES_BY_ATTRIBUTE[state.attribute] === state.value)
    );
}

/** Whether an alarm, or a sensor in `wakeDeviceIds`, was triggered between two states of a panel. */
export function hasWakeTrigger(previousDevicesById, devicesById, wakeDeviceIds) {
    return Object.values(devicesById).some((device) => {
        const previousDevice = previousDevicesById[device.id];
        if (!previousDevice || previousDevice === device) return false;
        return device.lastStatus.some(
            (state) =>
                isWakeState(state, wakeDeviceIds.includes(device.id)) &&
                getAttributeState(previousDevice, state).value !== state.value,
        );
    });
}
