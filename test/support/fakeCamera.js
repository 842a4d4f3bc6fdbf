import { fetch } from 'expo/fetch';
import { buildJpeg, buildPart } from './jpegBytes';

export const FRAME_INTERVAL_MS = 100;
const STREAM_CONTENT_TYPE = 'multipart/x-mixed-replace; boundary="frame"';

function buildFrame(frameNumber) {
    return buildJpeg({ scans: [Buffer.from(`frame ${frameNumber};`)] });
}

export function getFrameNumber(bytes) {
    return Number(/frame (\d+);/.exec(Buffer.from(bytes).toString('latin1'))[1]);
}

/** With an infinite `delayMs`, it settles only on abort. */
function waitOrAbort(delayMs, signal) {
    return new Promise((resolve, reject) => {
        if (delayMs === 0) resolve();
        else if (delayMs < Infinity) setTimeout(resolve, delayMs);
        signal.addEventListener('abort', () => reject(new Error('the request was aborted')));
    });
}

/**
 * Answers every `expo/fetch` request but the panel stream as a camera whose frames are numbered from 1.
 * A URL with "video" streams. Assigning a field of the result changes the later responses. As on iOS, only
 * an abort closes a connection.
 */
export function installFakeCamera(overrides) {
    const camera = {
        status: 200,
        headers: {},
        body: null,
        responseDelayMs: 0,
        frameIntervalMs: FRAME_INTERVAL_MS,
        isAuthorized: () => true,
        frameCount: 0,
        requests: [],
        getOpenCount: () => camera.requests.filter(({ signal }) => !signal.aborted).length,
        ...overrides,
    };

    function createReader(isStream, signal) {
        let readCount = 0;
        async function read() {
            readCount += 1;
            if (isStream) await waitOrAbort(camera.frameIntervalMs, signal);
            else if (readCount > 1) return { done: true };
            camera.frameCount += 1;
            const frame = buildFrame(camera.frameCount);
            return { done: false, value: camera.body ?? (isStream ? buildPart(frame) : frame) };
        }
        return { read };
    }

    const fetchPanelStream = fetch.getMockImplementation();
    fetch.mockImplementation(async (url, options) => {
        if (url.endsWith('/stream')) return fetchPanelStream(url, options);
        camera.requests.push({ url, ...options });
        await waitOrAbort(camera.responseDelayMs, options.signal);
        const isStream = url.includes('video');
        const status = camera.isAuthorized(options.headers.Authorization) ? camera.status : 401;
        return {
            status,
            ok: status === 200,
            headers: new Headers({
                'Content-Type': isStream ? STREAM_CONTENT_TYPE : 'image/jpeg',
                ...camera.headers,
            }),
            body: { getReader: () => createReader(isStream, options.signal) },
        };
    });
    return camera;
}

export const LIVE_SOURCE = {
    id: 'media-1',
    url: 'http://camera.example/video',
    format: 'mjpg',
    refreshSec: 0,
    fit: 'cover',
    visibility: 'everyone',
};

export const SNAPSHOT_SOURCE = {
    ...LIVE_SOURCE,
    url: 'http://camera.example/still',
    format: 'jpg',
    refreshSec: 5,
};
