import { MediaError } from '../../utils/media/mediaError';
import { isLiveSource } from '../../utils/media/mediaSource';
import { getAuthHeaders } from '../api/client';
import { getAssetUrl } from '../api/media';
import { runWithIdleTimeout, waitForDelay } from './idleTimeout';

const LOAD_TIMEOUT_MS = 30_000;
// An <img> reports nothing when its stream stalls, so only reconnecting shows that the camera is alive.
const STREAM_DURATION_MS = 30_000;
const STREAM_CHECK_INTERVAL_MS = 1_000;
// HTTP/1.1 allows six connections per host. Further streams take single frames over the other two.
const MAX_STREAMS_PER_ORIGIN = 4;

const streamCountsByOrigin = new Map();
let lastRequestId = 0;

/** A fragment is never sent, but it keeps a browser from reusing an image that the page already shows. */
function addUniqueFragment(url) {
    lastRequestId += 1;
    return `${url}#${lastRequestId}`;
}

/** Detaching an <img> leaves its connection open, and Chrome never frees one whose src attribute is removed. */
function closeConnection(image) {
    Object.assign(image, { onerror: null, src: '' });
}

function loadImage(url, signal) {
    const image = new Image();
    return new Promise((resolve, reject) => {
        function handleFailure() {
            closeConnection(image);
            reject(new MediaError('unreachable'));
        }
        function handleLoad() {
            signal.removeEventListener('abort', handleFailure);
            image.onerror = null;
            resolve(image);
        }
        signal.addEventListener('abort', handleFailure);
        Object.assign(image, {
            alt: '',
            referrerPolicy: 'no-referrer',
            onload: handleLoad,
            onerror: handleFailure,
            src: url,
        });
    });
}

async function loadAsset({ uploadedAssetId }, signal) {
    const response = await fetch(getAssetUrl(uploadedAssetId), { signal, headers: getAuthHeaders() });
    if (!response.ok) throw new MediaError('unreachable');
    const objectUrl = URL.createObjectURL(await response.blob());
    return loadImage(objectUrl, signal).finally(() => URL.revokeObjectURL(objectUrl));
}

async function loadStill({ url, refreshSec }, signal) {
    if (refreshSec === 0) return loadImage(url, signal);
    if (!/[?#]/.test(url)) return loadImage(`${url}?_=${Date.now()}`, signal);
    // A query may be signed, so it stays unchanged and the cached copy is replaced instead.
    await fetch(url, {
        signal,
        mode: 'no-cors',
        cache: 'reload',
        credentials: 'include',
        referrerPolicy: 'no-referrer',
    });
    return loadImage(addUniqueFragment(url), signal);
}

function copyCurrentFrame(image, canvas) {
    if (image.naturalWidth > 0) canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
}

/** When a connection breaks, Chrome empties the <img> and fires no event. `canvas` keeps the last frame. */
async function waitForStreamEnd(image, canvas, signal) {
    for (let elapsedMs = 0; elapsedMs < STREAM_DURATION_MS; elapsedMs += STREAM_CHECK_INTERVAL_MS) {
        await waitForDelay(signal, STREAM_CHECK_INTERVAL_MS);
        copyCurrentFrame(image, canvas);
        if (signal.aborted || image.naturalWidth === 0) return;
    }
}

async function playStream(source, image, signal, onImage) {
    const { origin } = new URL(source.url);
    const getStreamCount = () => streamCountsByOrigin.get(origin) ?? 0;
    const canvas = Object.assign(document.createElement('canvas'), {
        width: image.naturalWidth,
        height: image.naturalHeight,
    });
    copyCurrentFrame(image, canvas);

    if (isLiveSource(source) && getStreamCount() < MAX_STREAMS_PER_ORIGIN) {
        streamCountsByOrigin.set(origin, getStreamCount() + 1);
        onImage(image);
        await waitForStreamEnd(image, canvas, signal);
        streamCountsByOrigin.set(origin, getStreamCount() - 1);
        // The swap cannot wait for a render, because closing the connection blanks the <img> at once.
        canvas.style.cssText = image.style.cssText;
        image.replaceWith(canvas);
    }
    closeConnection(image);
    onImage(canvas);
}

async function loadFirstFrame(source, signal) {
    if (source.uploadedAssetId) return loadAsset(source, signal);
    const { protocol, username, password } = new URL(source.url);
    if (username || password) throw new MediaError('passwordInBrowser');
    try {
        return await (source.format === 'mjpg'
            ? loadImage(addUniqueFragment(source.url), signal)
            : loadStill(source, signal));
    } catch (error) {
        // The request is attempted first, because Chrome allows it once the user grants local network access.
        throw window.location.protocol === 'https:' && protocol === 'http:'
            ? new MediaError('mixedContent')
            : error;
    }
}

/**
 * Makes one request for `source` and passes each image that it yields to `onImage`. Without CORS a page
 * cannot read a camera's bytes, so an image is a loaded <img> or a <canvas>, which FrameImage attaches.
 */
export async function loadFrames(source, parentSignal, onImage) {
    const image = await runWithIdleTimeout(parentSignal, LOAD_TIMEOUT_MS, (signal) =>
        loadFirstFrame(source, signal),
    );
    if (source.format === 'mjpg') await playStream(source, image, parentSignal, onImage);
    else onImage(image);
}
