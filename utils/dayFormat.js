import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

const NAMES_BY_DAY_OFFSET = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Formats the local date of `timestamp` as "Sun, Jan 10", with the year if it is not that of `nowMs`. */
export function formatDay(timestamp, nowMs) {
    return new Date(timestamp).toLocaleDateString('en-US', {
        weekday: 'short',
        month: 'short',
        day: 'numeric',
        year: isSameYear(timestamp, nowMs) ? undefined : 'numeric',
    });
}

export function formatRelativeDay(timestamp, nowMs) {
    return NAMES_BY_DAY_OFFSET[differenceInCalendarDays(timestamp, nowMs)] ?? formatDay(timestamp, nowMs);
}
