import { MAX_NAME_LENGTH } from '../constants/limits';

const COPY_SUFFIX = ' copy';
const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** Formats `count` with a regular English noun: "1 tile", "3 tiles". */
export function formatCount(count, noun) {
    return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats the time from `timestamp` to `nowMs`: "just now", "3 min ago", "2 h ago", "5 days ago". */
export function formatAge(timestamp, nowMs) {
    const ageMs = nowMs - new Date(timestamp).getTime();
    if (ageMs < MINUTE_MS) return 'just now';
    if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
    if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
    return `${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}

/** Returns the name of a duplicate, shortening `name` if the suffix would exceed MAX_NAME_LENGTH. */
export function getCopyName(name) {
    return [...name].slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length).join('') + COPY_SUFFIX;
}
