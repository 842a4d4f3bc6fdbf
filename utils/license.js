import { getConnectorLabel } from './connectorStatus';

const LICENSE_TERM_MS = 365 * 24 * 60 * 60 * 1000;

/** Returns the end of the location's paid time, or 0 if it never had a license. */
export function getLicenseEndMs({ licenseEndsAt }) {
    return licenseEndsAt ? Date.parse(licenseEndsAt) : 0;
}

/** Returns when the paid time would end if a license were bought at `nowMs`. */
export function getRenewedEndMs(location, nowMs) {
    return Math.max(getLicenseEndMs(location), nowMs) + LICENSE_TERM_MS;
}

export function getLicensedLabel(licenseEndsAt) {
    return getConnectorLabel({ connectorState: 'licensed', licenseEndsAt });
}
