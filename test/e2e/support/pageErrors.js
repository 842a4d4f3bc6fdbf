// Chromium logs every 4xx response and failed connection, which tests of error states cause on purpose, and
// the media form's probe of a camera that sends no CORS headers.
const NETWORK_ERROR_PATTERN = /^Failed to load resource|blocked by CORS policy/;

/** Appends the uncaught errors, console errors and console warnings of a browser context to `pageErrors`. */
export function collectPageErrors(context, pageErrors) {
    context.on('weberror', (webError) => pageErrors.push(webError.error().stack || String(webError.error())));
    context.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !NETWORK_ERROR_PATTERN.test(message.text())) pageErrors.push(message.text());
    });
}
