import { array, object, string } from 'yup';
import { nameSchema } from '../formSchemas';

const CODE_LENGTH = 6;

function normalizeCode(text) {
    return text.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

/** Groups a code for reading: "BCD 346". */
export function formatPairingCode(text) {
    return normalizeCode(text).replace(/^.{3}(?=.)/, '$& ');
}

export const pairingFormSchema = object({
    code: string()
        .transform(normalizeCode)
        .length(CODE_LENGTH, `Enter the ${CODE_LENGTH} characters shown on the tablet.`),
    name: nameSchema,
    role: string(),
    panelIds: array(string()).min(1, 'Choose at least one panel.'),
});
