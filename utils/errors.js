/** The server responded with an error status. */
export class ApiError extends Error {
    /**
     * @param {number} status
     * @param {import('../services/api/schema').components['schemas']['Error']} body
     */
    constructor(status, { code, message, field, limit, retryAt, remainingAttemptCount }) {
        super(message);
        Object.assign(this, { name: 'ApiError', status, code, field, limit, retryAt, remainingAttemptCount });
    }
}

/** No response arrived, so the server may or may not have processed the request. */
export class NetworkError extends Error {
    name = 'NetworkError';
}

/** Whether the same request could succeed if repeated. */
export function isTransientError(error) {
    return error instanceof NetworkError || error.status >= 500;
}

export function isUnreachableError(error) {
    return error instanceof NetworkError || error.code === 'unavailable';
}
