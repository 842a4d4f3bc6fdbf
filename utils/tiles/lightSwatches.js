import clamp from 'lodash/clamp';
import uniqBy from 'lodash/uniqBy';
import { convertHubColorToHex } from '../color';
import { isColoredLight } from './descriptors';
import { findCommandSpec } from './deviceStates';

const WHITES = [
    { name: 'Candlelight', kelvin: 2200, color: '#FFB35C' },
    { name: 'Warm white', kelvin: 2700, color: '#FFD54F' },
    { name: 'Neutral white', kelvin: 4000, color: '#FFF4DC' },
    { name: 'Daylight', kelvin: 6000, color: '#CFE2FF' },
];

const HUES = [
    { name: 'Violet', hue: 74, saturation: 60 },
    { name: 'Teal', hue: 50, saturation: 65 },
    { name: 'Red', hue: 99, saturation: 75 },
    { name: 'Amber', hue: 10, saturation: 75 },
    { name: 'White', hue: 0, saturation: 0 },
];

const KELVIN_TOLERANCE = 150;
const HUE_TOLERANCE = 3;

/** Lists the color presets that a light supports, as `{name, color, command, argument, isSelected}`. */
export function listLightSwatches(tile, values) {
    const kelvinRange = findCommandSpec(tile, 'setColorTemperature');
    const whiteSwatches = (kelvinRange ? WHITES : []).map(({ kelvin, ...swatch }) => {
        const argument = clamp(kelvin, kelvinRange.minimum, kelvinRange.maximum);
        const isSelected =
            !isColoredLight(values) && Math.abs(values.colorTemperature - argument) <= KELVIN_TOLERANCE;
        return { ...swatch, command: 'setColorTemperature', argument, isSelected };
    });
    const hues = findCommandSpec(tile, 'setColor') ? HUES.slice(0, kelvinRange ? 2 : HUES.length) : [];
    const hueSwatches = hues.map(({ name, ...argument }) => ({
        name,
        color: convertHubColorToHex(argument),
        command: 'setColor',
        argument,
        isSelected:
            isColoredLight(values) === isColoredLight(argument) &&
            Math.abs(values.hue - argument.hue) <= HUE_TOLERANCE,
    }));
    return [...uniqBy(whiteSwatches, 'argument'), ...hueSwatches];
}
