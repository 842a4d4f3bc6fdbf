import { fetch } from 'expo/fetch';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

function createConnection(signal) {
    const chunks = [];
    let notifyReader = () => {};
    const pushChunk = (chunk) => {
        chunks.push(chunk);
        notifyReader();
    };
    signal.addEventListener('abort', () => notifyReader());

    async function read() {
        if (chunks.length === 0) await new Promise((resolve) => (notifyReader = resolve));
        if (signal.aborted) throw new Error('the stream was aborted');
        return chunks.shift();
    }

    return {
        signal,
        pushChunk,
        response: { ok: true, headers: new Headers(), body: { getReader: () => ({ read }) } },
    };
}

/**
 * Replaces `expo/fetch` with a fake of the panel stream. A connection starts with the result of
 * `getSnapshot`, and fails if that throws or if `isEnabled` is false.
 */
export function installFakePanelStream(getSnapshot) {
    const connections = [];
    const stream = {
        isEnabled: true,
        getAttemptCount: () => fetch.mock.calls.length,
        getOpenCount: () => connections.filter(({ signal }) => !signal.aborted).length,
        end: () => connections.at(-1).pushChunk({ done: true }),
        sendEvent(type, data) {
            const value = new TextEncoder().encode(`event:${type}\ndata:${JSON.stringify(data)}\n\n`);
            connections.at(-1).pushChunk({ done: false, value });
        },
    };
    fetch.mockReset().mockImplementation(async (_url, { signal }) => {
        if (!stream.isEnabled) throw new TypeError('Network request failed');
        const snapshot = getSnapshot();
        connections.push(createConnection(signal));
        stream.sendEvent('snapshot', snapshot);
        return connections.at(-1).response;
    });
    return stream;
}
