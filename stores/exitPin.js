import { digestStringAsync, randomUUID } from 'expo-crypto';
import { getServerTimeMs } from '../services/serverClock';
import { updateKioskConfig, useKioskStore } from './kioskStore';

const ATTEMPTS_PER_LOCKOUT = 5;
const LOCKOUT_MS = 60_000;
// With short lockouts alone, every four-digit PIN could be tried in a weekend.
const LONG_LOCKOUT_MIN_ATTEMPT_COUNT = 20;
const LONG_LOCKOUT_MS = 3_600_000;

const INITIAL_ATTEMPT_STATE = { failedAttemptCount: 0, lockoutEndMs: 0 };

/** Has the fields of the server's PIN errors, so that one sheet presents both. */
class ExitPinError extends Error {
    constructor(code, details) {
        super(`the exit PIN was rejected with ${code}`);
        Object.assign(this, { name: 'ExitPinError', code, ...details });
    }
}

function hashPin(pin, salt) {
    return digestStringAsync('SHA-256', `${salt}:${pin}`);
}

export async function setExitPin(pin) {
    const salt = randomUUID();
    const hash = await hashPin(pin, salt);
    await updateKioskConfig({ exitPin: { hash, salt, length: pin.length, ...INITIAL_ATTEMPT_STATE } });
}

/** Stores the failure before it is reported, so that a restart does not reset the count. */
async function recordFailedAttempt(exitPin) {
    const failedAttemptCount = exitPin.failedAttemptCount + 1;
    const usedAttemptCount = failedAttemptCount % ATTEMPTS_PER_LOCKOUT;
    const lockoutMs = failedAttemptCount < LONG_LOCKOUT_MIN_ATTEMPT_COUNT ? LOCKOUT_MS : LONG_LOCKOUT_MS;
    const lockoutEndMs = usedAttemptCount === 0 ? getServerTimeMs() + lockoutMs : 0;
    await updateKioskConfig({ exitPin: { ...exitPin, failedAttemptCount, lockoutEndMs } });
    return usedAttemptCount === 0
        ? new ExitPinError('pinLocked', { retryAt: lockoutEndMs })
        : new ExitPinError('wrongPin', { remainingAttemptCount: ATTEMPTS_PER_LOCKOUT - usedAttemptCount });
}

/** Rejects with an ExitPinError if `pin` is wrong, or during a lockout. */
export async function verifyExitPin(pin) {
    const { exitPin } = useKioskStore.getState().config;
    if (exitPin.lockoutEndMs > getServerTimeMs()) {
        throw new ExitPinError('pinLocked', { retryAt: exitPin.lockoutEndMs });
    }
    if ((await hashPin(pin, exitPin.salt)) !== exitPin.hash) throw await recordFailedAttempt(exitPin);
    await updateKioskConfig({ exitPin: { ...exitPin, ...INITIAL_ATTEMPT_STATE } });
}
