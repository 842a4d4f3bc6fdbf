import { ENUM_ATTRIBUTES } from './enumAttributes';
import { NUMERIC_ATTRIBUTES } from './numericAttributes';
import { formatIdentifier, formatReading } from './valueFormat';

const ATTRIBUTES = { ...ENUM_ATTRIBUTES, ...NUMERIC_ATTRIBUTES };

export function getAttributeName(attribute) {
    return ATTRIBUTES[attribute]?.name ?? formatIdentifier(attribute);
}

/** Returns `{text, tone, iconId?, accent?}` for an AttributeState, and `reading` if it is a number. */
export function describeAttribute({ attribute, value, unit }) {
    const { iconId, accent, states, unit: defaultUnit, maxDecimalCount } = ATTRIBUTES[attribute] ?? {};
    if (Number.isFinite(value)) {
        const reading = formatReading(value, unit ?? defaultUnit, maxDecimalCount);
        return { text: reading.text, tone: 'off', iconId, accent, reading };
    }
    return {
        text: formatIdentifier(value),
        tone: 'off',
        iconId,
        accent: typeof value === 'string' ? accent : undefined,
        ...states?.[value],
    };
}

export function getStateTone(attribute, value) {
    return describeAttribute({ attribute, value }).tone;
}
