const UNKNOWN_VALUE = '—';

const UNIT_SYMBOLS = { C: '°C', F: '°F', lux: 'lx', 'μg/m^3': 'µg/m³', 'm^3': 'm³' };
const LARGER_UNITS = { W: 'kW', mWh: 'Wh', Wh: 'kWh' };

// Hub identifiers that splitting into words does not make readable.
const IDENTIFIER_NAMES = {
    aIComfort: 'AI comfort',
    auxheatonly: 'Aux heat',
    auxiliaryemergencyheat: 'Emergency heat',
    autochangeover: 'Auto changeover',
    dryair: 'Dry',
    emergencyheat: 'Emergency heat',
    energysavecool: 'Eco cool',
    energysaveheat: 'Eco heat',
    fanonly: 'Fan only',
    followschedule: 'Schedule',
    std: 'Standard',
    wind: 'Fan',
};

function formatNumber(value, maxDecimalCount = 0) {
    const [integerPart, decimalPart] = String(Number(value.toFixed(maxDecimalCount))).split('.');
    const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
    return decimalPart ? `${groupedPart}.${decimalPart}` : groupedPart;
}

export function formatDegrees(value) {
    return Number.isFinite(value) ? `${formatNumber(value, 1)}°` : UNKNOWN_VALUE;
}

/** Formats an enumeration value for display: "dryClean" gives "Dry clean". */
export function formatIdentifier(identifier) {
    if (typeof identifier !== 'string' || identifier === '') return UNKNOWN_VALUE;
    const words = identifier
        .replace(/([a-z])([A-Z])/g, '$1 $2')
        .replace(/[_-]+/g, ' ')
        .toLowerCase();
    return IDENTIFIER_NAMES[identifier] ?? words[0].toUpperCase() + words.slice(1);
}

/** Without `maxDecimalCount`, keeps three significant digits. Returns `{value, unit, text}` strings. */
export function formatReading(value, unit = '', maxDecimalCount = undefined) {
    if (!Number.isFinite(value)) return { value: UNKNOWN_VALUE, unit: '', text: UNKNOWN_VALUE };
    if (LARGER_UNITS[unit] && Math.abs(value) >= 1000) return formatReading(value / 1000, LARGER_UNITS[unit]);

    const integerDigitCount = String(Math.trunc(Math.abs(value))).length;
    const number = formatNumber(value, maxDecimalCount ?? Math.max(0, 3 - integerDigitCount));
    const symbol = UNIT_SYMBOLS[unit] ?? unit;
    return {
        value: number,
        unit: symbol,
        text: symbol === '%' ? `${number}%` : `${number} ${symbol}`.trim(),
    };
}
