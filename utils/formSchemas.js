import { object, string } from 'yup';
import { MAX_EMAIL_LENGTH, MAX_NAME_LENGTH } from '../constants/limits';
import { ERROR_MESSAGES } from './errorMessages';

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

export const nameFormSchema = object({ name: nameSchema });

export const signInFormSchema = object({ email: emailSchema });
