import mapValues from 'lodash/mapValues';
import { array, object, string } from 'yup';
import { MAX_EMAIL_LENGTH, MAX_NAME_LENGTH } from '../constants/limits';
import { THEME_COLOR_LABELS } from '../constants/themeColors';
import { ERROR_MESSAGES } from './errorMessages';
import { parseHexColor } from './hexColor';

export const nameSchema = string()
    .trim()
    .required('Enter a name.')
    .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`);

export const emailSchema = string()
    .trim()
    .lowercase()
    .required('Enter your email address.')
    .max(MAX_EMAIL_LENGTH, ERROR_MESSAGES.invalidEmail)
    .email(ERROR_MESSAGES.invalidEmail);

const hexColorSchema = string()
    .transform((text) => parseHexColor(text) ?? '')
    .required('Use 3 or 6 hex digits, like #1F7A6D.');

export const nameFormSchema = object({ name: nameSchema });

export const optionalNameFormSchema = object({ name: nameSchema.notRequired() });

export const signInFormSchema = object({ email: emailSchema });

export const themeFormSchema = object({
    name: nameSchema,
    panelIds: array(string()),
    ...mapValues(THEME_COLOR_LABELS, () => hexColorSchema),
});
