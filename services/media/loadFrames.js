import { fetch } from 'expo/fetch';
import { getContentTypeFormat } from '../../utils/media/formats';
import { FrameReader } from '../../utils/media/frameReader';
import { concatChunks, sniffContentType } from '../../utils/media/imageBytes';
import { MediaError } from '../../utils/media/mediaError';
import { isLiveSource } from '../../utils/media/mediaSource';
import { getAuthHeaders } from '../api/client';
import { getAssetUrl } from '../api/media';
import { fetchMedia } from './fetchMedia';
import { runWithIdleTimeout } from './idleTimeout';
import { readChunks } from './readChunks';

const IDLE_TIMEOUT_MS = 15_000;
const MAX_IMAGE_BYTES = 32 * 1024 * 1024;

async function readImage(response, onProgress) {
    const chunks = [];
    let byteCount = 0;
    function handleChunk(chunk) {
        chunks.push(chunk);
        byteCount += chunk.length;
        onProgress();
    }
    await readChunks(response, handleChunk, () => byteCount <= MAX_IMAGE_BYTES);
    if (byteCount > MAX_IMAGE_BYTES) throw new MediaError('notImage');
    const bytes = concatChunks(chunks);
    if (!sniffContentType(bytes)) throw new MediaError('notImage');
    return bytes;
}

async function readStream(response, isLive, onImage) {
    const frameReader = new FrameReader();
    function handleChunk(chunk) {
        const bytes = frameReader.push(chunk);
        if (bytes) onImage(bytes);
    }
    await readChunks(response, handleChunk, () => isLive || frameReader.frameCount === 0);
    if (frameReader.frameCount === 0) throw new MediaError('notImage');
}

/**
 * Makes one request for `source` and passes each image that it yields to `onImage`, as the encoded bytes
 * that FrameImage draws. Resolves after the first image or, for a live source, when the stream ends.
 */
export function loadFrames(source, parentSignal, onImage) {
    return runWithIdleTimeout(parentSignal, IDLE_TIMEOUT_MS, async (signal, restartTimeout) => {
        const response = source.uploadedAssetId
            ? await fetch(getAssetUrl(source.uploadedAssetId), { signal, headers: getAuthHeaders() })
            : await fetchMedia(source.url, signal);
        if (!response.ok) throw new MediaError('unreachable');

        const isStream = [source.format, getContentTypeFormat(response.headers.get('Content-Type'))].includes(
            'mjpg',
        );
        if (!isStream) return onImage(await readImage(response, restartTimeout));
        // Only a whole frame restarts the timeout, so a stream of corrupt bytes also reconnects.
        return readStream(response, isLiveSource(source), (bytes) => {
            restartTimeout();
            onImage(bytes);
        });
    });
}
