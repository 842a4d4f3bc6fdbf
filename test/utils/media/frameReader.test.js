import * as fc from 'fast-check';
import { FrameReader, MAX_FRAME_BYTES } from '../../../utils/media/frameReader';
import { buildJpeg, buildPart, joinBytes } from '../../support/jpegBytes';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 200 };
// Longer than the most that a corrupt segment length can skip.
const LARGE_FRAME = buildJpeg({ scans: [new Uint8Array(0x10000)] });

// Marker bytes are far more frequent here than in uniform data.
const byteArbitrary = fc.oneof(fc.constantFrom(0xff, 0xd8, 0xd9, 0xda, 0x00, 0x0a), fc.nat(255));
const frameArbitrary = fc
    .record({
        scans: fc.array(fc.array(byteArbitrary, { maxLength: 60 }), { minLength: 1, maxLength: 3 }),
        hasThumbnail: fc.boolean(),
    })
    .map(buildJpeg);
// null is bare concatenated frames, as iOS delivers them.
const framingArbitrary = fc.option(
    fc.record({
        boundaryLine: fc.constantFrom('--frame', '--"quoted"', '--a=b', '----dashes', 'noDashes', ''),
        lineEnd: fc.constantFrom('\r\n', '\n'),
        hasLength: fc.boolean(),
    }),
);
// Every chunk is smaller than a frame, so none completes two.
const chunkSizesArbitrary = fc.array(fc.integer({ min: 1, max: 20 }), { minLength: 1 });

function encodeStream(frames, framing) {
    return joinBytes(...frames.map((frame) => (framing ? buildPart(frame, framing) : frame)));
}

function readFrames(bytes, chunkSizes, reader = new FrameReader()) {
    const frames = [];
    for (let offset = 0, index = 0; offset < bytes.length; index += 1) {
        const chunkSize = chunkSizes[index % chunkSizes.length];
        frames.push(reader.push(bytes.subarray(offset, offset + chunkSize)));
        offset += chunkSize;
    }
    return frames.filter(Boolean);
}

function checkProperty(...args) {
    fc.assert(fc.property(...args), PROPERTY_OPTIONS);
}

test('returns every frame whole, for any framing and any chunk boundaries', () => {
    checkProperty(
        fc.array(frameArbitrary, { maxLength: 4 }),
        framingArbitrary,
        chunkSizesArbitrary,
        (frames, framing, chunkSizes) => {
            expect(readFrames(encodeStream(frames, framing), chunkSizes)).toEqual(frames);
        },
    );
});

test('returns only the newest of the frames in one chunk', () => {
    checkProperty(
        fc.array(frameArbitrary, { minLength: 2, maxLength: 4 }),
        framingArbitrary,
        (frames, framing) => {
            expect(new FrameReader().push(encodeStream(frames, framing))).toEqual(frames.at(-1));
        },
    );
});

test('drops a frame that is truncated in its scan, and continues', () => {
    const longFrame = buildJpeg({ scans: [Array(50).fill(0xff)], hasThumbnail: true });
    checkProperty(
        fc.integer({ min: 1, max: 100 }),
        frameArbitrary,
        framingArbitrary,
        chunkSizesArbitrary,
        (lostByteCount, frame, framing, chunkSizes) => {
            const bytes = encodeStream([longFrame.subarray(0, -lostByteCount), frame, frame], framing);
            // Without part headers, the next frame is indistinguishable from a thumbnail.
            expect(readFrames(bytes, chunkSizes)).toEqual(framing ? [frame, frame] : [frame]);
        },
    );
});

test('recovers from a truncation at any byte, and never returns a thumbnail', () => {
    const frame = buildJpeg({ scans: [Array(30).fill(7)], hasThumbnail: true });
    for (let byteCount = 1; byteCount < frame.length; byteCount += 1) {
        for (const framing of [{}, null]) {
            const frames = readFrames(
                encodeStream([frame.subarray(0, byteCount), frame, LARGE_FRAME, frame], framing),
                [50],
            );
            expect(frames.at(-1)).toEqual(frame);
            expect(frames).not.toContainEqual(buildJpeg({ scans: [[9, 9]] }));
        }
    }
});

test('recovers from any corrupt bytes within one segment length', () => {
    checkProperty(
        fc.array(byteArbitrary, { maxLength: 200, size: 'max' }),
        frameArbitrary,
        chunkSizesArbitrary,
        (corruptBytes, frame, chunkSizes) => {
            const reader = new FrameReader();
            readFrames(joinBytes(corruptBytes), chunkSizes, reader);
            expect(reader.push(encodeStream([LARGE_FRAME, frame], {}))).toEqual(frame);
        },
    );
});

test.each([
    ['a frame that never ends', buildJpeg().subarray(0, -3), 2 * MAX_FRAME_BYTES],
    ['bytes that hold no frame', joinBytes('<html>'), MAX_FRAME_BYTES / 16],
])('keeps its buffer bounded on %s', (_name, firstChunk, maxBufferBytes) => {
    const reader = new FrameReader();
    reader.push(firstChunk);

    expect(readFrames(new Uint8Array(5 * MAX_FRAME_BYTES), [65_536], reader)).toEqual([]);
    expect(reader.buffer.length).toBeLessThanOrEqual(maxBufferBytes);
    expect(reader.push(buildPart(buildJpeg()))).toEqual(buildJpeg());
});
