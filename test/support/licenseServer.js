import { createErrorResponse } from './fakeApi';
import { buildLocation } from './fixtures';

const LICENSE_ENDS_AT = '2099-06-15T12:00:00';

export const LICENSED_LABEL = 'Licensed until Jun 15, 2099';
export const VERIFY_ROUTE = 'POST /licenses/verify';

/** Returns `installFakeApi` routes for one expired location, which a fake receipt licenses. */
export function createLicenseServer() {
    const location = buildLocation({ connectorState: 'expired', trialEndsAt: '2020-01-01T00:00:00Z' });

    function grantLicense() {
        Object.assign(location, { connectorState: 'licensed', licenseEndsAt: LICENSE_ENDS_AT });
        return { state: 'active', endsAt: LICENSE_ENDS_AT, locationId: location.id };
    }

    const routes = {
        'GET /locations': () => ({ items: [location] }),
        [VERIFY_ROUTE]: ({ body }) =>
            JSON.parse(body.receipt).isRefused ? createErrorResponse(422, 'receiptRefused') : grantLicense(),
    };
    return { location, routes, grantLicense };
}
