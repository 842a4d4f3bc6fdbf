import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { nextSunday } from 'date-fns/nextSunday';
import uniqBy from 'lodash/uniqBy';
import { object } from 'yup';
import { formatRelativeDay } from './dayFormat';
import { emailSchema } from './formSchemas';
import { formatAge } from './text';

export const ROLE_LABELS = { viewer: 'Can view', member: 'Can control' };

export const invitationFormSchema = object({
    inviteeEmail: emailSchema.transform((text) => text || undefined).required('Enter their email address.'),
});

/** Returns the `endsAt` of a share whose last day, in the device's time zone, is that of `date`. */
export function getShareEnd(date) {
    return endOfDay(date).toISOString();
}

export function listEndPresets(nowMs) {
    const presets = [
        { label: 'Never', endsAt: null },
        { label: 'Tonight', endsAt: getShareEnd(nowMs) },
        { label: 'After the weekend', endsAt: getShareEnd(nextSunday(addDays(nowMs, -1))) },
        { label: 'In a week', endsAt: getShareEnd(addDays(nowMs, 7)) },
    ];
    // On a Sunday, the weekend ends tonight.
    return uniqBy(presets, 'endsAt');
}

export function getShareCaption({ role, state, endsAt, invitedAt, invitationExpiresAt }, nowMs) {
    const parts = [ROLE_LABELS[role]];
    if (endsAt) parts.push(`through ${formatRelativeDay(endsAt, nowMs)}`);
    if (state === 'pending') {
        const isExpired = Date.parse(invitationExpiresAt) <= nowMs;
        parts.push(isExpired ? 'invitation expired' : `sent ${formatAge(invitedAt, nowMs)}`);
    }
    return parts.join(' · ');
}
