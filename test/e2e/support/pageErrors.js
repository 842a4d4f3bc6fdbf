// Chromium logs every 4xx response and failed connection, which tests of error states cause on purpose.
const NETWORK_ERROR_PREFIX = 'Failed to load resource';

/** Appends the uncaught errors, console errors and console warnings of a browser context to `pageErrors`. */
export function collectPageErrors(context, pageErrors) {
    context.on('weberror', (webError) => pageErrors.push(webError.error().stack || String(webError.error())));
    context.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !message.text().startsWith(NETWORK_ERROR_PREFIX)) pageErrors.push(message.text());
    });
}
