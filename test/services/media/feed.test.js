import { runFeed } from '../../../services/media/feed';
import {
    FRAME_INTERVAL_MS,
    getFrameNumber,
    installFakeCamera,
    LIVE_SOURCE,
    SNAPSHOT_SOURCE,
} from '../../support/fakeCamera';
import { joinBytes } from '../../support/jpegBytes';

const HOUR_MS = 3_600_000;
const PASSWORD_SOURCE = { ...SNAPSHOT_SOURCE, url: 'http://user:secret@camera.example/still' };

let controller;

beforeEach(() => {
    jest.useFakeTimers();
    controller = new AbortController();
});

afterEach(() => controller.abort());

/** Runs a feed for `durationMs`. The results keep growing as time advances. */
async function runFeedFor(durationMs, source, cameraOverrides) {
    const feed = { camera: installFakeCamera(cameraOverrides), frameNumbers: [], reasons: [] };
    runFeed(source, {
        signal: controller.signal,
        onFrame: ({ image }) => feed.frameNumbers.push(getFrameNumber(image)),
        onFailure: ({ reason }) => feed.reasons.push(reason),
    });
    await jest.advanceTimersByTimeAsync(durationMs);
    return feed;
}

describe('a still', () => {
    test('with a refresh of 0 loads once', async () => {
        const { frameNumbers } = await runFeedFor(HOUR_MS, { ...SNAPSHOT_SOURCE, refreshSec: 0 });
        expect(frameNumbers).toEqual([1]);
    });

    test('keeps a 5 s interval when each response takes 2 s', async () => {
        const { frameNumbers } = await runFeedFor(12_000, SNAPSHOT_SOURCE, { responseDelayMs: 2000 });
        expect(frameNumbers).toEqual([1, 2, 3]);
    });

    test('has one request open when responses are slower than the interval', async () => {
        const { camera } = await runFeedFor(22_000, SNAPSHOT_SOURCE, { responseDelayMs: 12_000 });
        expect(camera.requests).toHaveLength(2);
        expect(camera.getOpenCount()).toBe(1);
    });

    test('refreshes past caches without changing a signed URL', async () => {
        const url = 'https://example.com/IMG%200042.JPG?X-Amz-Signature=a%2Fb';
        const { camera } = await runFeedFor(5000, { ...SNAPSHOT_SOURCE, url });
        const expectedRequest = { url, headers: { 'Cache-Control': 'no-cache' } };
        expect(camera.requests).toMatchObject([expectedRequest, expectedRequest]);
    });

    test('reports a web page as not an image', async () => {
        const { reasons } = await runFeedFor(0, SNAPSHOT_SOURCE, { body: joinBytes('<html>') });
        expect(reasons).toEqual(['notImage']);
    });

    test('recovers within 30 s after an outage of an hour', async () => {
        const { camera, frameNumbers } = await runFeedFor(HOUR_MS, SNAPSHOT_SOURCE, { status: 503 });
        camera.status = 200;
        await jest.advanceTimersByTimeAsync(30_000);
        expect(frameNumbers[0]).toBe(1);
    });
});

describe('a stream', () => {
    test('plays on one connection', async () => {
        const { camera, frameNumbers } = await runFeedFor(60_000, LIVE_SOURCE);
        expect(frameNumbers).toHaveLength(60_000 / FRAME_INTERVAL_MS);
        expect(camera.requests).toHaveLength(1);
    });

    test.each(['mjpg', 'jpg'])(
        'saved as %s with an interval gives one frame per connection',
        async (format) => {
            const { camera, frameNumbers } = await runFeedFor(11_000, {
                ...LIVE_SOURCE,
                format,
                refreshSec: 5,
            });
            expect(frameNumbers).toEqual([1, 2, 3]);
            expect(camera.getOpenCount()).toBe(0);
        },
    );

    test.each([
        ['stalls', { frameIntervalMs: Infinity }],
        ['sends corrupt bytes', { body: joinBytes([0xff, 0xd8, 1, 2, 3]) }],
    ])('that %s is reported, closed and reopened', async (_name, cameraChanges) => {
        const { camera, reasons } = await runFeedFor(1000, LIVE_SOURCE);
        Object.assign(camera, cameraChanges);
        await jest.advanceTimersByTimeAsync(20_000);

        expect(reasons).toEqual(['unreachable']);
        expect(camera.requests.map(({ signal }) => signal.aborted)).toEqual([true, false]);
    });

    test('reports no failure and leaves no connection or timer after an abort', async () => {
        const { camera, reasons } = await runFeedFor(1000, LIVE_SOURCE);
        controller.abort();
        await jest.advanceTimersByTimeAsync(FRAME_INTERVAL_MS);

        expect([reasons.length, camera.getOpenCount(), jest.getTimerCount()]).toEqual([0, 0, 0]);
    });
});

describe.each(['Basic', 'Digest'])('a camera with a %s challenge', (scheme) => {
    const headers = { 'WWW-Authenticate': `${scheme} realm="camera", nonce="abc"` };

    test('receives the password only as the answer to it', async () => {
        const isAuthorized = (authorization) => authorization?.startsWith(scheme);
        const { camera, frameNumbers } = await runFeedFor(0, PASSWORD_SOURCE, { headers, isAuthorized });

        expect(frameNumbers).toEqual([1]);
        expect(camera.requests.map(({ url }) => url)).toEqual([SNAPSHOT_SOURCE.url, SNAPSHOT_SOURCE.url]);
        expect(camera.requests[0].headers.Authorization).toBeUndefined();
    });

    test('receives a wrong password once', async () => {
        const { camera, reasons } = await runFeedFor(HOUR_MS, PASSWORD_SOURCE, {
            headers,
            isAuthorized: () => false,
        });
        expect(reasons).toEqual(['wrongPassword']);
        expect(camera.requests).toHaveLength(2);
    });
});

test('a stale nonce is not a wrong password', async () => {
    const headers = { 'WWW-Authenticate': 'Digest realm="camera", nonce="abc", stale="TRUE"' };
    const { reasons } = await runFeedFor(0, PASSWORD_SOURCE, { headers, isAuthorized: () => false });
    expect(reasons).toEqual(['unreachable']);
});
