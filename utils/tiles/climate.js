import clamp from 'lodash/clamp';
import { STATUS_COLORS } from '../../constants/tokens';
import { findCommandSpec } from './deviceStates';
import { formatDegrees, formatIdentifier } from './valueFormat';

const SETPOINTS = [
    { name: 'Heat', attribute: 'heatingSetpoint', command: 'setHeatingSetpoint', color: STATUS_COLORS.heat },
    { name: 'Cool', attribute: 'coolingSetpoint', command: 'setCoolingSetpoint', color: STATUS_COLORS.cool },
];

const ACTIVITIES = {
    heating: { caption: 'Heating to', iconId: 'fire', accent: STATUS_COLORS.heat },
    cooling: { caption: 'Cooling to', iconId: 'snowflake', accent: STATUS_COLORS.cool },
};

const STEP_TOLERANCE = 1e-6;

function getModeColor(mode) {
    if (typeof mode !== 'string' || mode === 'off') return undefined;
    if (/heat/i.test(mode)) return STATUS_COLORS.heat;
    return /cool/i.test(mode) ? STATUS_COLORS.cool : STATUS_COLORS.success;
}

/** Returns the next multiple of `step` in `direction` (1 or -1), within the range. */
export function getSteppedValue(value, direction, { minimum, maximum, step }) {
    const stepIndex = direction * (Math.floor((direction * value) / step + STEP_TOLERANCE) + 1);
    return clamp(Number((stepIndex * step).toFixed(2)), minimum, maximum);
}

/** A heating setpoint above the cooling setpoint would run both systems against each other. */
function separateSetpoints([heating, cooling]) {
    return [
        { ...heating, maximum: clamp(cooling.value - heating.step, heating.minimum, heating.maximum) },
        { ...cooling, minimum: clamp(heating.value + cooling.step, cooling.minimum, cooling.maximum) },
    ];
}

function getActiveSetpoints(tile, values, mode) {
    if (mode === 'off') return [];
    const setpoints = SETPOINTS.flatMap((setpoint) => {
        const spec = findCommandSpec(tile, setpoint.command);
        const value = values[setpoint.attribute];
        return spec && Number.isFinite(value) ? [{ ...setpoint, ...spec, value }] : [];
    });
    const modeSetpoints = setpoints.filter(({ color }) => color === getModeColor(mode));
    return modeSetpoints.length > 0 ? modeSetpoints : setpoints;
}

function getCaption(mode, activity, setpointCount) {
    if (setpointCount !== 1) return formatIdentifier(mode);
    if (activity) return activity.caption;
    if (mode === 'heat' || mode === 'cool') return `${formatIdentifier(mode)} to`;
    return mode ? formatIdentifier(mode) : 'Set to';
}

/** Describes a thermostat or an air conditioner. Each of `dial.setpoints` extends its CommandSpec. */
export function describeClimate({ tile, values }) {
    const isAirConditioner = tile.controlType === 'airConditioner';
    const selectedMode = isAirConditioner ? values.airConditionerMode : values.thermostatMode;
    const mode = isAirConditioner && values.switch === 'off' ? 'off' : selectedMode;
    const activity = mode === 'off' ? undefined : ACTIVITIES[values.thermostatOperatingState];
    const setpoints = getActiveSetpoints(tile, values, mode);
    const caption = getCaption(mode, activity, setpoints.length);
    const targetText = setpoints.map(({ value }) => formatDegrees(value)).join('–');
    const temperatureText = formatDegrees(values.temperature);
    const currentText = Number.isFinite(values.temperature) ? `Now ${temperatureText}` : undefined;

    return {
        text: `${caption} ${targetText}`.trim(),
        detail: currentText,
        tone: 'off',
        iconId: activity?.iconId ?? (isAirConditioner ? 'air-conditioner' : 'thermostat'),
        accent: activity?.accent ?? getModeColor(mode) ?? setpoints[0]?.color,
        dial: {
            mode,
            caption,
            valueText: targetText || temperatureText,
            footnote: targetText ? currentText : currentText && 'Now',
            minimum: Math.min(...setpoints.map(({ minimum }) => minimum)),
            maximum: Math.max(...setpoints.map(({ maximum }) => maximum)),
            setpoints: setpoints.length === 2 ? separateSetpoints(setpoints) : setpoints,
        },
    };
}
