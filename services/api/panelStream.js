import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';
import { API_BASE_URL, checkResponse, getAuthHeaders } from './client';

/**
 * Reads a panel's server-sent events until the server ends the stream or `signal` aborts it.
 * @param {(events: Array<{type: string, data: object}>) => void} onEvents Called once per network chunk.
 */
export async function streamPanel(panelId, signal, onEvents) {
    const response = await fetch(`${API_BASE_URL}/panels/${encodeURIComponent(panelId)}/stream`, {
        headers: { ...getAuthHeaders(), Accept: 'text/event-stream' },
        signal,
    });
    await checkResponse(response);

    const events = [];
    const parser = createParser({
        onEvent: ({ event, data }) => events.push({ type: event, data: JSON.parse(data) }),
    });
    const decoder = new TextDecoder();
    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done && !signal.aborted; chunk = await reader.read()) {
        parser.feed(decoder.decode(chunk.value, { stream: true }));
        if (events.length > 0) onEvents(events.splice(0));
    }
}
