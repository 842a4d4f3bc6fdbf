import { STATUS_COLORS } from '../../constants/tokens';

const { cool, heat, lightOn, success, water } = STATUS_COLORS;

const TEMPERATURE = { iconId: 'thermometer', accent: heat, maxDecimalCount: 1 };
const PERCENTAGE = { unit: '%', maxDecimalCount: 0 };

/** Attributes whose value is a number. `unit` applies when the hub has reported none. */
export const NUMERIC_ATTRIBUTES = {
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
    colorTemperature: { name: 'Color temperature', unit: 'K' },
    gasMeter: { name: 'Gas', iconId: 'meter-gas', accent: heat },
    airQuality: { name: 'Air index', iconId: 'air-filter', accent: cool },
    carbonDioxide: { name: 'CO₂', iconId: 'molecule-co2', accent: cool, unit: 'ppm' },
    fineDustLevel: { name: 'PM2.5', iconId: 'grain', accent: cool },
    dustLevel: { name: 'PM10', iconId: 'grain', accent: cool },
    tvocLevel: { name: 'VOC', iconId: 'flask', accent: cool },
};
