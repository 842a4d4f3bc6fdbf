import { randomUUID } from 'node:crypto';
import { HubError } from '../../test/fakes/hubClient';

const CODES_BY_STATUS = {
    400: 'BadRequestError',
    401: 'UnauthorizedError',
    403: 'ForbiddenError',
    409: 'ConflictError',
    422: 'ConstraintViolationError',
    429: 'TooManyRequestError',
    503: 'ServiceUnavailableError',
};

// SmartThings answers 403, not 404, for an unknown resource id.
const STATUSES_BY_HUB_ERROR = {
    unauthorized: 401,
    notFound: 403,
    deviceOffline: 409,
    invalidCommand: 422,
    unavailable: 503,
};

export class ProtocolError extends Error {
    constructor(status, message, details = []) {
        super(message);
        this.status = status;
        this.details = details;
    }
}

export function sendProtocolError(error, request, response, next) {
    const status = error instanceof HubError ? STATUSES_BY_HUB_ERROR[error.code] : error.status;
    if (!status) return next(error);
    response.status(status).json({
        requestId: randomUUID(),
        error: { code: CODES_BY_STATUS[status], message: error.message, details: error.details ?? [] },
    });
}
