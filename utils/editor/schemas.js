import { object, ref, string } from 'yup';
import { MAX_NAME_LENGTH, RANGES } from '../../constants/limits';

const { min: MIN_PIN_LENGTH, max: MAX_PIN_LENGTH } = RANGES.pinLength;

export const tileLabelSchema = object({
    label: string().trim().max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`),
});

export const newPinSchema = object({
    pin: string().matches(
        new RegExp(`^\\d{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`),
        `Use ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits.`,
    ),
    confirmation: string().oneOf([ref('pin')], "The PINs don't match."),
});
