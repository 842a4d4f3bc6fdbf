import debounce from 'lodash/debounce';

export const DEBOUNCE_MS = 400;
const MAX_DEBOUNCE_MS = 2000;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 10000;

/**
 * Sends operations one at a time, in order. A retryable failure is retried without limit; any other
 * failure drops that operation only.
 *
 * @param {object} options
 * @param {(operation: object) => Promise<unknown>} options.send
 * @param {(error: Error) => boolean} options.isRetryable
 * @param {(operation: object) => void} options.onSaved
 * @param {(operation: object, error: Error) => void} options.onRefused
 * @param {(state: {pendingOperations: object[], isRetrying: boolean}) => void} options.onChange
 */
export function createSaveQueue({ send, isRetryable, onSaved, onRefused, onChange }) {
    const queuedEntries = [];
    let activeEntry = null;

    function emitChange() {
        const entries = activeEntry ? [activeEntry, ...queuedEntries] : queuedEntries;
        onChange({
            pendingOperations: entries.map((entry) => entry.operation),
            isRetrying: entries.some((entry) => entry.isRetrying),
        });
    }

    async function sendWithRetry(entry) {
        for (let delayMs = FIRST_RETRY_DELAY_MS; ; delayMs = Math.min(delayMs * 2, MAX_RETRY_DELAY_MS)) {
            try {
                return await send(entry.operation);
            } catch (error) {
                if (!isRetryable(error)) throw error;
            }
            entry.isRetrying = true;
            emitChange();
            await new Promise((resolve) => setTimeout(resolve, delayMs));
        }
    }

    async function flush() {
        flushLater.cancel();
        while (!activeEntry && queuedEntries.length > 0) {
            activeEntry = queuedEntries.shift();
            const { operation } = activeEntry;
            await sendWithRetry(activeEntry).then(
                () => onSaved(operation),
                (error) => onRefused(operation, error),
            );
            activeEntry = null;
            emitChange();
        }
    }

    const flushLater = debounce(flush, DEBOUNCE_MS, { maxWait: MAX_DEBOUNCE_MS });

    /** With a `mergeKey`, sending is debounced, and an unsent predecessor with that key is replaced. */
    function enqueue(operations, mergeKey) {
        if (mergeKey && queuedEntries.at(-1)?.mergeKey === mergeKey) queuedEntries.pop();
        queuedEntries.push(...operations.map((operation) => ({ operation, mergeKey, isRetrying: false })));
        emitChange();
        if (mergeKey) flushLater();
        else flush();
    }

    return { enqueue, flush };
}
