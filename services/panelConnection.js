import { getRetryDelayMs } from '../utils/backoff';
import { streamPanel } from './api/panelStream';
import { getPanelSnapshot } from './api/snapshots';

const POLL_INTERVAL_MS = 10_000;
const FIRST_EVENT_TIMEOUT_MS = 8_000;
// Two heartbeat intervals, plus a margin.
const HEARTBEAT_TIMEOUT_MS = 33_000;
const WATCHDOG_INTERVAL_MS = 1_000;

// A malformed id in a link gets `invalidRequest`. A proxy's 404 has neither code.
const NOT_FOUND_CODES = ['notFound', 'invalidRequest'];

/**
 * Follows one panel over its stream. While the stream is down, polls and reconnects without limit.
 * `onUpdate(status, events)` receives 'live', 'polling', 'connecting' or 'unreachable'.
 */
export class PanelConnection {
    failureCount = 0;
    pollIntervalId = null;
    isClosed = false;

    constructor(panelId, onUpdate) {
        this.panelId = panelId;
        this.onUpdate = onUpdate;
    }

    async open() {
        this.streamController = new AbortController();
        this.renewDeadline(FIRST_EVENT_TIMEOUT_MS);
        // A timeout does not count time spent suspended, so an interval compares wall-clock times.
        this.watchdogId = setInterval(() => this.checkDeadline(), WATCHDOG_INTERVAL_MS);
        // However the stream ends, the poll that follows reports the cause.
        await Promise.allSettled([
            streamPanel(this.panelId, this.streamController.signal, (events) => this.handleEvents(events)),
        ]);
        this.stopStream();
        if (this.isClosed) return;

        this.startPolling();
        this.retryTimeoutId = setTimeout(() => this.open(), getRetryDelayMs(this.failureCount));
        this.failureCount += 1;
    }

    close() {
        this.isClosed = true;
        this.stopStream();
        this.stopPolling();
        clearTimeout(this.retryTimeoutId);
    }

    handleEvents(events) {
        this.renewDeadline(HEARTBEAT_TIMEOUT_MS);
        this.stopPolling();
        // A stream that closes right after its snapshot must still back off.
        if (events.some(({ type }) => type === 'heartbeat')) this.failureCount = 0;
        this.onUpdate('live', events);
    }

    renewDeadline(timeoutMs) {
        this.renewedAtMs = Date.now();
        this.timeoutMs = timeoutMs;
    }

    checkDeadline() {
        // The absolute value keeps a device clock that is set back from postponing the deadline.
        if (Math.abs(Date.now() - this.renewedAtMs) < this.timeoutMs) return;
        if (this.pollIntervalId === null) this.onUpdate('connecting', []);
        this.stopStream();
    }

    stopStream() {
        clearInterval(this.watchdogId);
        this.streamController.abort();
    }

    startPolling() {
        if (this.pollIntervalId !== null) return;
        this.pollIntervalId = setInterval(() => this.pollSnapshot(), POLL_INTERVAL_MS);
        this.pollSnapshot();
    }

    stopPolling() {
        clearInterval(this.pollIntervalId);
        this.pollIntervalId = null;
        this.pollRequest = null;
    }

    async pollSnapshot() {
        // A request that outlasts POLL_INTERVAL_MS counts as failed, because its body may never end.
        if (this.pollRequest) this.onUpdate('unreachable', []);
        const request = getPanelSnapshot(this.panelId);
        this.pollRequest = request;
        const [{ value: snapshot, reason: error }] = await Promise.allSettled([request]);
        // Discard the response if the stream or a later poll has replaced this request.
        if (this.pollRequest !== request) return;
        this.pollRequest = null;

        if (snapshot) {
            this.onUpdate('polling', [{ type: 'snapshot', data: snapshot }]);
        } else if (NOT_FOUND_CODES.includes(error?.code)) {
            this.onUpdate('polling', [{ type: 'accessRemoved', data: { reason: 'notFound' } }]);
        } else {
            this.onUpdate('unreachable', []);
        }
    }
}
