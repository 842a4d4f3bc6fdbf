/** Retrying cannot fix these, and cameras lock an account after a few wrong passwords. */
const PERMANENT_REASONS = ['wrongPassword', 'passwordInBrowser'];

export class MediaError extends Error {
    /** @param {'unreachable' | 'notImage' | 'wrongPassword' | 'passwordInBrowser' | 'mixedContent'} reason */
    constructor(reason) {
        // The message omits the URL, which may hold a password.
        super(`media did not load: ${reason}`);
        Object.assign(this, { name: 'MediaError', reason });
    }
}

export function isPermanentFailure(reason) {
    return PERMANENT_REASONS.includes(reason);
}
