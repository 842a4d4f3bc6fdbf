/** Rejects unless the host allows cross-origin reads, which most cameras do not. */
export function fetchMedia(url, signal) {
    return fetch(url, { signal, cache: 'no-store', credentials: 'omit', referrerPolicy: 'no-referrer' });
}
