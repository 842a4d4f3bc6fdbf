import { STATUS_COLORS } from '../../constants/tokens';
import { convertHubColorToHex } from '../color';
import { describeAttribute } from './attributes';
import { describeClimate } from './climate';
import { getDeviceIcon, getLightIcon, getOpeningIcon, isLightingDevice } from './defaultIcons';
import { findCommandSpec } from './deviceStates';
import { isTransitionalValue } from './pendingStates';
import { formatIdentifier, formatReading } from './valueFormat';

const LOW_BATTERY_PERCENT = 20;
const MIN_COLOR_SATURATION = 20;
const FAN_SPEED_NAMES = ['Off', 'Low', 'Medium', 'High', 'Max'];

/** A fan has either a few named speeds or a percentage. */
export function formatFanSpeed(speed, maxSpeed) {
    return maxSpeed < FAN_SPEED_NAMES.length ? FAN_SPEED_NAMES[Math.min(speed, maxSpeed)] : `${speed}%`;
}

export function isColoredLight({ hue, saturation }) {
    return Number.isFinite(hue) && saturation >= MIN_COLOR_SATURATION;
}

export function getLightColor(values) {
    return isColoredLight(values) ? convertHubColorToHex(values) : STATUS_COLORS.lightOn;
}

function describePercentage(percent) {
    return Number.isFinite(percent) ? { detail: `${Math.round(percent)}%`, level: percent / 100 } : {};
}

function describePower(value) {
    const isOn = value === 'on';
    return {
        ...describeAttribute({ attribute: 'switch', value }),
        isOn,
        tapCommandName: isOn ? 'off' : 'on',
    };
}

function describeSwitch({ device, state }) {
    const power = describePower(state.value);
    const isLight = isLightingDevice(device);
    return {
        ...power,
        isLight,
        iconId: getDeviceIcon(device, 'power'),
        accent: isLight && power.isOn ? STATUS_COLORS.lightOn : undefined,
    };
}

function describeLight({ device, values }) {
    const power = describePower(values.switch);
    return {
        ...power,
        ...(power.isOn && { ...describePercentage(values.level), accent: getLightColor(values) }),
        isLight: true,
        iconId: getLightIcon(device),
    };
}

function describeCamera(context) {
    return {
        ...describeSwitch(context),
        isLight: false,
        accent: undefined,
        iconId: context.state.value === 'off' ? 'cctv-off' : 'cctv',
    };
}

function describeFan({ tile, device, values: { switch: switchValue, fanSpeed, fanMode } }) {
    const speedPower = fanSpeed > 0 ? 'on' : 'off';
    const power = describePower(switchValue ?? (Number.isFinite(fanSpeed) ? speedPower : null));
    const maxSpeed = findCommandSpec(tile, 'setFanSpeed')?.maximum;
    const hasSpeed = power.isOn && fanSpeed > 0 && maxSpeed > 0;
    return {
        ...power,
        ...(power.isOn && fanMode && { detail: formatIdentifier(fanMode) }),
        ...(hasSpeed && { detail: formatFanSpeed(fanSpeed, maxSpeed), level: fanSpeed / maxSpeed }),
        iconId: getDeviceIcon(device, 'fan'),
        ...(!findCommandSpec(tile, 'on') && {
            tapCommandName: 'setFanSpeed',
            tapArguments: [power.isOn ? 0 : Math.ceil(maxSpeed / 3)],
        }),
    };
}

/** A tap releases only what is known to be secured, and never reverses a movement in progress. */
function describeBarrier(state, securedValue, [releaseCommandName, secureCommandName]) {
    const commandName = state.value === securedValue ? releaseCommandName : secureCommandName;
    return {
        ...describeAttribute(state),
        tapCommandName: isTransitionalValue(state.value) ? undefined : commandName,
    };
}

function describeLock({ state }) {
    return describeBarrier(state, 'locked', ['unlock', 'lock']);
}

function describeValve({ state }) {
    return describeBarrier(state, 'closed', ['open', 'close']);
}

function describeDoor({ device, state }) {
    const isOpen = ['open', 'opening', 'closing'].includes(state.value);
    return { ...describeBarrier(state, 'closed', ['open', 'close']), iconId: getOpeningIcon(device, isOpen) };
}

function describeShade({ values }) {
    const percent = values.shadeLevel ?? values.level;
    const levelState = percent > 0 ? 'open' : 'closed';
    const value = values.windowShade ?? (Number.isFinite(percent) ? levelState : null);
    const isClosed = value === 'closed' || value === 'closing';
    const isPartlyOpen = !isClosed && value !== 'opening' && percent > 0 && percent < 100;
    return {
        ...describeAttribute({ attribute: 'windowShade', value }),
        ...(isPartlyOpen && { text: `${Math.round(percent)}% open` }),
        iconId: isClosed ? 'roller-shade-closed' : 'roller-shade',
        tapCommandName: isClosed ? 'open' : 'close',
    };
}

function describePlayback(tile, { switch: switchValue, playbackStatus, volume }) {
    const hasPlayback = ['playing', 'paused'].includes(playbackStatus) && findCommandSpec(tile, 'play');
    if (switchValue === 'off' || (switchValue === 'on' && !hasPlayback)) return describePower(switchValue);
    return {
        ...describeAttribute({ attribute: 'playbackStatus', value: playbackStatus }),
        ...(!playbackStatus && Number.isFinite(volume) && { text: `Volume ${volume}%` }),
        tapCommandName: playbackStatus === 'playing' ? 'pause' : 'play',
    };
}

function describeSpeaker({ tile, device, values }) {
    const playback = describePlayback(tile, values);
    return {
        ...playback,
        ...(playback.tone === 'on' && describePercentage(values.volume)),
        ...(playback.tone === 'on' && values.mute === 'muted' && { detail: 'Muted' }),
        iconId: getDeviceIcon(device, 'speaker'),
    };
}

function describeBattery(percent) {
    if (percent <= LOW_BATTERY_PERCENT)
        return { tone: 'alert', iconId: 'battery-alert-variant-outline', detail: 'Low' };
    if (percent <= 50) return { iconId: 'battery-40', accent: STATUS_COLORS.warning };
    return { iconId: percent < 90 ? 'battery-80' : 'battery' };
}

function describeReading({ state }) {
    const { iconId = 'gauge', reading = formatReading(null), ...description } = describeAttribute(state);
    const isBattery = state.attribute === 'battery' && Number.isFinite(state.value);
    return { ...description, iconId, reading, ...(isBattery && describeBattery(state.value)) };
}

function describeStatus({ device, state }) {
    const description = describeAttribute(state);
    const iconId =
        state.attribute === 'contact' ? getOpeningIcon(device, state.value === 'open') : description.iconId;
    return { ...description, iconId: iconId ?? getDeviceIcon(device, 'devices') };
}

function describeHealth({ device }) {
    return { text: 'Limited control', tone: 'off', iconId: getDeviceIcon(device, 'devices') };
}

/**
 * One function per ControlType. Each takes `{tile, device, state, values}`, where `state` is the
 * tile's own AttributeState and `values` holds its component's values by attribute name.
 */
export const DESCRIPTORS = {
    switch: describeSwitch,
    light: describeLight,
    thermostat: describeClimate,
    airConditioner: describeClimate,
    lock: describeLock,
    door: describeDoor,
    shade: describeShade,
    fan: describeFan,
    valve: describeValve,
    speaker: describeSpeaker,
    camera: describeCamera,
    reading: describeReading,
    status: describeStatus,
    health: describeHealth,
};
