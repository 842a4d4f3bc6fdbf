import { setTimeout as sleep } from 'node:timers/promises';
import { Router } from 'express';
import memoize from 'lodash/memoize';
import { renderDrivewayFrame } from './driveway';
import { renderRadarAnimation } from './radar';

const FRAME_INTERVAL_MS = 250;
const BOUNDARY = 'frame';
const DEFAULT_TAG = 'driveway';
const CLOSE_UP_TAG = 'porch';

/**
 * A network camera and a radar image. Every `tag` in the path has its own counters, which keeps parallel tests
 * independent. Like most real cameras, it sends no CORS headers.
 */
export function createCamera(getNow) {
    const getCounters = memoize(() => ({ openConnectionCount: 0, snapshotCount: 0 }));
    const radarAnimation = renderRadarAnimation();
    const getFrameCache = memoize(() => ({}));

    // Frames are rendered on demand, at most once per interval for all connections.
    function getFrame(tag) {
        const now = getNow();
        const index = Math.floor(now / FRAME_INTERVAL_MS);
        const isCloseUp = tag === CLOSE_UP_TAG;
        const cache = getFrameCache(isCloseUp);
        if (cache.index !== index) Object.assign(cache, { index, jpeg: renderDrivewayFrame(now, isCloseUp) });
        return cache.jpeg;
    }

    const router = Router();

    router.get('/radar.gif', async (request, response) => response.type('gif').send(await radarAnimation));

    router.get('/camera/:tag/snapshot.jpg', async (request, response) => {
        getCounters(request.params.tag).snapshotCount += 1;
        response
            .set({ 'Content-Type': 'image/jpeg', 'Cache-Control': 'no-store' })
            .send(await getFrame(request.params.tag));
    });

    router.get('/camera/:tag/stream.mjpg', async (request, response) => {
        response.set({
            'Content-Type': `multipart/x-mixed-replace; boundary=${BOUNDARY}`,
            'Cache-Control': 'no-store',
        });
        if (request.method === 'HEAD') return response.end();

        const counters = getCounters(request.params.tag);
        counters.openConnectionCount += 1;
        response.on('close', () => (counters.openConnectionCount -= 1));
        while (!response.destroyed) {
            const frame = await getFrame(request.params.tag);
            // A slow reader skips frames, so the write buffer stays bounded.
            if (!response.writableNeedDrain) {
                const header = `--${BOUNDARY}\r\nContent-Type: image/jpeg\r\nContent-Length: ${frame.length}\r\n\r\n`;
                response.write(Buffer.concat([Buffer.from(header), frame, Buffer.from('\r\n')]));
            }
            await sleep(FRAME_INTERVAL_MS);
        }
    });

    return { router, getCounters: (tag = DEFAULT_TAG) => getCounters(tag) };
}
