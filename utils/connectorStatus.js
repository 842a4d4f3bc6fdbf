import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatAge, formatCount } from './text';

const MINUTES_PER_DAY = 24 * 60;

/** Counts a started day as a whole one. Truncating to minutes keeps clock jitter from showing 15 of 14. */
function getRemainingDayCount(endsAt, nowMs) {
    return Math.max(1, Math.ceil(differenceInMinutes(endsAt, nowMs) / MINUTES_PER_DAY));
}

function formatDate(timestamp) {
    return new Date(timestamp).toLocaleDateString('en-US', {
        month: 'short',
        day: 'numeric',
        year: 'numeric',
    });
}

const LABEL_FORMATTERS = {
    trial: ({ trialEndsAt }, nowMs) =>
        `Trial, ${formatCount(getRemainingDayCount(trialEndsAt, nowMs), 'day')} left`,
    licensed: ({ licenseEndsAt }) => `Licensed until ${formatDate(licenseEndsAt)}`,
    expired: () => 'License needed',
    unauthorized: () => 'Connection lost',
};

export function getConnectorLabel(location, nowMs) {
    return LABEL_FORMATTERS[location.connectorState](location, nowMs);
}

/** Whether the server exchanges states and commands with the hub for `location`. */
export function isConnectorActive({ connectorState }) {
    return connectorState === 'trial' || connectorState === 'licensed';
}

export function getLocationCaption({ deviceCount, lastSyncAt }, nowMs) {
    const deviceText = formatCount(deviceCount, 'device');
    return lastSyncAt ? `${deviceText} · synced ${formatAge(lastSyncAt, nowMs)}` : deviceText;
}
