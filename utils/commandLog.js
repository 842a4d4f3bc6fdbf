import groupBy from 'lodash/groupBy';
import lowerCase from 'lodash/lowerCase';
import { formatRelativeDay } from './dayFormat';

// The simple past and the infinitive of each command that takes no value.
const VERBS = new Map([
    ['on', ['Turned on', 'turn on']],
    ['off', ['Turned off', 'turn off']],
    ['lock', ['Locked', 'lock']],
    ['unlock', ['Unlocked', 'unlock']],
    ['open', ['Opened', 'open']],
    ['close', ['Closed', 'close']],
    ['play', ['Started', 'start']],
    ['pause', ['Paused', 'pause']],
    ['stop', ['Stopped', 'stop']],
    ['mute', ['Muted', 'mute']],
    ['unmute', ['Unmuted', 'unmute']],
    ['nextTrack', ['Skipped a track on', 'skip a track on']],
    ['previousTrack', ['Went back a track on', 'go back a track on']],
    ['setColor', ['Changed the color of', 'change the color of']],
    ['execute', ['Ran', 'run']],
]);

const VALUE_FORMATTERS = new Map([
    ['setLevel', (value) => `${value}%`],
    ['setShadeLevel', (value) => `${value}% open`],
    ['setVolume', (value) => `${value}% volume`],
    ['setColorTemperature', (value) => `${value} K`],
    ['setFanSpeed', (value) => `speed ${value}`],
    ['setHeatingSetpoint', (value) => `heat to ${value}°`],
    ['setCoolingSetpoint', (value) => `cool to ${value}°`],
    ['setThermostatMode', lowerCase],
    ['setAirConditionerMode', lowerCase],
    ['setThermostatFanMode', (value) => `fan ${lowerCase(value)}`],
    ['setFanMode', (value) => `fan ${lowerCase(value)}`],
]);

const RESULT_LABELS = { denied: 'Denied', failed: 'Failed' };

const ERROR_REASONS = {
    denied: 'no permission',
    pinRequired: 'PIN needed',
    licenseNeeded: 'license needed',
    reconnectNeeded: 'connection lost',
    hubUnavailable: "SmartThings didn't respond",
    deviceUnavailable: 'device unavailable',
    rateLimited: 'too many commands',
};

/** Describes what was done, such as "Unlocked Front door" or "Tried to set Lamp to 40%". */
export function describeLoggedAction({ command, arguments: [value], targetLabel, result }) {
    // A denied attempt is logged as it was sent, so `command` and `value` can be anything.
    const isPrintable = typeof value === 'number' || typeof value === 'string';
    const valueText = isPrintable && VALUE_FORMATTERS.get(command)?.(value);
    const [pastTense, infinitive] = valueText
        ? ['Set', 'set']
        : (VERBS.get(command) ?? ['Changed', 'change']);
    const action = `${result === 'ok' ? pastTense : `Tried to ${infinitive}`} ${targetLabel}`;
    return valueText ? `${action} to ${valueText}` : action;
}

/** Describes why a command had no effect, such as "Denied: PIN needed". Null if it succeeded. */
export function describeLoggedFailure({ result, errorCode }) {
    if (result === 'ok') return null;
    return [RESULT_LABELS[result], ERROR_REASONS[errorCode]].filter(Boolean).join(': ');
}

/** Returns one SectionList section per local day, in the order of `commandLogs`. */
export function groupLogsByDay(commandLogs, nowMs) {
    const logsByDay = groupBy(commandLogs, ({ at }) => new Date(at).toDateString());
    return Object.values(logsByDay).map((data) => ({ title: formatRelativeDay(data[0].at, nowMs), data }));
}
