import { classifyMedia } from '../../utils/media/formats';
import { FrameReader } from '../../utils/media/frameReader';
import { fetchMedia } from './fetchMedia';
import { runWithIdleTimeout } from './idleTimeout';
import { readChunks } from './readChunks';

const PROBE_TIMEOUT_MS = 5_000;
// A phone photo can hold three JPEGs: the picture, a gain map and a depth map.
const MIN_STREAM_FRAME_COUNT = 4;

/** iOS can deliver an MJPG stream as concatenated JPEGs with the content type image/jpeg. */
async function isJpegStream(response) {
    const frameReader = new FrameReader();
    await readChunks(
        response,
        (chunk) => frameReader.push(chunk),
        () => frameReader.frameCount < MIN_STREAM_FRAME_COUNT,
    );
    return frameReader.frameCount >= MIN_STREAM_FRAME_COUNT;
}

async function classifyResponse(url, response) {
    const classification = classifyMedia(url, response.ok ? response.headers.get('Content-Type') : null);
    const isStream = classification.format === 'jpg' && (await isJpegStream(response));
    return isStream ? { format: 'mjpg' } : classification;
}

/**
 * Classifies `url` like `classifyMedia`, by the content type that it answers with. The extension decides
 * when it is known to be unsupported, and when the URL is unreadable from this device.
 */
export async function probeMedia(url, signal) {
    const byExtension = classifyMedia(url);
    if (byExtension.unsupportedKind) return byExtension;
    const sendProbe = async (probeSignal) => classifyResponse(url, await fetchMedia(url, probeSignal));
    return runWithIdleTimeout(signal, PROBE_TIMEOUT_MS, sendProbe).catch(() => byExtension);
}
