import { probeMedia } from '../../../services/media/probe';
import { installFakeCamera } from '../../support/fakeCamera';

const withContentType = (contentType) => ({ headers: { 'Content-Type': contentType } });

async function runProbe(path, cameraOverrides) {
    jest.useFakeTimers();
    const camera = installFakeCamera(cameraOverrides);
    const resultPromise = probeMedia(`http://camera.example${path}`, new AbortController().signal);
    await jest.advanceTimersByTimeAsync(5000);
    return { camera, result: await resultPromise };
}

test.each([
    ['a snapshot without an extension', '/picture', {}, { format: 'jpg' }],
    ['a stream without an extension', '/video', {}, { format: 'mjpg' }],
    ['a stream that iOS labels image/jpeg', '/video', withContentType('image/jpeg'), { format: 'mjpg' }],
    ['a GIF named .jpg', '/radar.jpg', withContentType('image/gif'), { format: 'gif' }],
    [
        'a web page named .jpg',
        '/photo.jpg?dl=0',
        withContentType('text/html'),
        { unsupportedKind: 'webPage' },
    ],
    [
        'an error page by its extension',
        '/a.png',
        { status: 503, ...withContentType('text/html') },
        { format: 'png' },
    ],
    [
        'an unreachable URL by its extension',
        '/stream.mjpeg?src=1',
        { responseDelayMs: Infinity },
        { format: 'mjpg' },
    ],
    ['an unreachable URL without an extension as unknown', '/picture', { responseDelayMs: Infinity }, {}],
])('classifies %s, and closes its connection', async (_name, path, cameraOverrides, expectedResult) => {
    const { camera, result } = await runProbe(path, cameraOverrides);
    expect(result).toEqual(expectedResult);
    expect(camera.getOpenCount()).toBe(0);
});

test('sends no request for an extension that is known to be unsupported', async () => {
    const { camera, result } = await runProbe('/get_capture.bmp?_=1700000000');
    expect(result).toEqual({ unsupportedKind: 'other' });
    expect(camera.requests).toEqual([]);
});
