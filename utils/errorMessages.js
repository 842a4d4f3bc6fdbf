import { NetworkError } from './errors';

function formatRemainingAttempts({ remainingAttemptCount }) {
    if (!remainingAttemptCount) return '';
    return ` ${remainingAttemptCount} ${remainingAttemptCount === 1 ? 'try' : 'tries'} left.`;
}

/** One entry per ErrorCode in the contract: a string, or a function of the ApiError. */
export const ERROR_MESSAGES = {
    invalidRequest: "That doesn't look right. Check it and try again.",
    bodyTooLarge: "That's too large to send.",
    unauthenticated: 'Please sign in again.',
    denied: "You don't have permission to do that.",
    notFound: "That's no longer available.",
    idConflict: "That couldn't be saved. Try again.",
    rateLimited: 'Too many tries. Wait a little and try again.',
    unavailable: "Can't reach server",
    internal: 'Something went wrong. Try again.',
    invalidEmail: 'Enter a valid email address.',
    wrongCode: (error) => `Wrong code.${formatRemainingAttempts(error)}`,
    codeExpired: 'That code has expired. Ask for a new one.',
    mailUnavailable: "We couldn't send the email. Try again in a moment.",
    recentSignInRequired: "Confirm it's you with an email code first.",
    consentExpired: 'That SmartThings link has expired. Start again.',
    locationMismatch: "That's a different home. Choose the same one in SmartThings.",
    locationLimit: ({ limit }) => `You can link up to ${limit} locations.`,
    licenseNeeded: 'License needed',
    reconnectNeeded: 'Reconnect this location to SmartThings first.',
    hubUnavailable: "SmartThings isn't responding. Try again in a moment.",
    deviceUnavailable: "That device isn't available.",
    commandFailed: 'Command failed',
    pinRequired: "Enter this tile's PIN first.",
    wrongPin: (error) => `Wrong PIN.${formatRemainingAttempts(error)}`,
    pinLocked: 'Too many wrong PINs. This tile is locked for now.',
    panelLimit: ({ limit }) => `You can have up to ${limit} panels. Delete one to make room.`,
    tileLimit: ({ limit }) => `A panel holds up to ${limit} tiles.`,
    tileOverlap: 'Another tile is already there.',
    tileOutOfBounds: "That tile doesn't fit on the grid.",
    themeLimit: ({ limit }) => `You can have up to ${limit} themes. Delete one to make room.`,
    shareLimit: ({ limit }) => `A panel can be shared with up to ${limit} people.`,
    alreadyShared: 'This panel is already shared with that address.',
    selfShare: "That's your own address.",
    invitationWrongAccount: 'This invitation was sent to a different email address.',
    invitationExpired: 'This invitation has expired. Ask for a new one.',
    invitationRevoked: 'This invitation was withdrawn.',
    invitationUsed: 'This invitation has already been used.',
    receiptRefused: "The store didn't confirm this purchase.",
    receiptWrongAccount: 'This purchase belongs to a different account.',
    unsupportedFormat: 'Unsupported format',
    imageTooLarge: 'That photo is too large.',
    storageLimit: 'Your photo storage is full. Remove a photo to make room.',
    kioskOffline: 'That screen is offline.',
    remoteAdminDisabled: 'Remote admin is turned off on that screen.',
    scriptingDisabled: 'Scripting is turned off on that screen.',
    adminPermissionNeeded: 'That screen needs device administrator permission first.',
    pairingExpired: 'That pairing code has expired. Get a new one on the tablet.',
};

/** Returns the user-facing text for any thrown error. */
export function getErrorMessage(error) {
    if (error instanceof NetworkError) return ERROR_MESSAGES.unavailable;
    const message = ERROR_MESSAGES[error.code] ?? ERROR_MESSAGES.internal;
    return typeof message === 'function' ? message(error) : message;
}
