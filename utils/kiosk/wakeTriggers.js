import { getAttributeState } from '../tiles/deviceStates';
import { ENUM_ATTRIBUTES } from '../tiles/enumAttributes';

const WAKE_VALUES_BY_ATTRIBUTE = { motion: 'active', contact: 'open' };

export function isWakeSensor(device) {
    return device.lastStatus.some(({ attribute }) => attribute in WAKE_VALUES_BY_ATTRIBUTE);
}

function isWakeState({ attribute, value }, isSelectedSensor) {
    const isAlarm = ENUM_ATTRIBUTES[attribute]?.states?.[value]?.tone === 'alarm';
    return isAlarm || (isSelectedSensor && WAKE_VALUES_BY_ATTRIBUTE[attribute] === value);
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
