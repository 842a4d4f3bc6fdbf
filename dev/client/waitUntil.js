import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

export async function waitUntil(description, timeoutMs, isSatisfied) {
    const deadlineMs = Date.now() + timeoutMs;
    while (!(await isSatisfied())) {
        if (Date.now() > deadlineMs) {
            throw new Error(`timed out after ${timeoutMs} ms waiting for ${description}`);
        }
        await sleep(POLL_INTERVAL_MS);
    }
}
