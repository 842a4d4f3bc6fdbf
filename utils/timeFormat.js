import { formatAge } from './text';

/** Returns `{digits, period}`, such as "7:42" and "PM". `period` is empty on a 24-hour clock. */
export function formatClockTime(date, uses24HourClock) {
    const hours = date.getHours();
    const minutes = String(date.getMinutes()).padStart(2, '0');
    return uses24HourClock
        ? { digits: `${String(hours).padStart(2, '0')}:${minutes}`, period: '' }
        : { digits: `${hours % 12 || 12}:${minutes}`, period: hours < 12 ? 'AM' : 'PM' };
}

/** Formats the time from `timestamp` to `nowMs`, such as "12 min". Undefined within the first minute. */
export function formatDuration(timestamp, nowMs) {
    return formatAge(timestamp, nowMs).match(/^(.+) ago$/)?.[1];
}

export function formatCountdown(seconds) {
    if (seconds <= 90) return `${seconds} s`;
    return seconds <= 3600 ? `${Math.ceil(seconds / 60)} min` : `${Math.ceil(seconds / 3600)} h`;
}

/** Formats a time within the last 24 hours, such as "7:42 PM" or "Yesterday 7:42 PM". */
export function formatRecentTime(timeMs, nowMs, uses24HourClock) {
    const date = new Date(timeMs);
    const { digits, period } = formatClockTime(date, uses24HourClock);
    const day = date.getDate() === new Date(nowMs).getDate() ? '' : 'Yesterday';
    return `${day} ${digits} ${period}`.trim();
}
