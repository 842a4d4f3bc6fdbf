export const MAX_FRAME_BYTES = 8 * 1024 * 1024;

const INITIAL_BUFFER_BYTES = 256 * 1024;
const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const FIRST_SEGMENT_MARKER = 0xc0;
const LINE_FEED = 0x0a;

/** A stuffed zero and a restart marker are both part of the scan's data. */
function isScanData(marker) {
    return marker === 0x00 || (marker >= 0xd0 && marker <= 0xd7);
}

/**
 * Cuts JPEG frames from an MJPG byte stream. It follows JPEG markers and ignores the multipart framing,
 * which cameras get wrong and iOS removes. Segments are skipped by length, so the markers of an EXIF
 * thumbnail do not end a frame. Each byte is examined once.
 */
export class FrameReader {
    frameCount = 0;
    buffer = new Uint8Array(INITIAL_BUFFER_BYTES);
    byteCount = 0;
    /** The index of the next byte to examine. It exceeds byteCount while a segment is being skipped. */
    offset = 0;
    /** The index of the current frame's first byte, or -1 between frames. */
    frameStart = -1;
    isInScan = false;
    isResynchronizing = false;

    /** Consumes `chunk`, and returns a copy of the newest frame that it completes, or null. */
    push(chunk) {
        this.appendChunk(chunk);
        const newestFrame = this.findNewestFrame(this.buffer.subarray(0, this.byteCount))?.slice() ?? null;
        if (this.frameStart >= 0 && this.byteCount - this.frameStart > MAX_FRAME_BYTES) this.dropFrame();
        this.discardConsumedBytes();
        return newestFrame;
    }

    findNewestFrame(bytes) {
        let newestFrame;
        while (this.seekMarker(bytes)) {
            const marker = bytes[this.offset + 1];
            if (marker === START_OF_IMAGE) {
                this.startFrame(bytes);
            } else if (
                this.frameStart < 0 ||
                marker === MARKER_PREFIX ||
                (this.isInScan && isScanData(marker))
            ) {
                this.offset += 1;
            } else if (marker === END_OF_IMAGE && this.isInScan) {
                this.offset += 2;
                newestFrame = bytes.subarray(this.frameStart, this.offset);
                this.frameStart = -1;
                this.frameCount += 1;
            } else if (marker === END_OF_IMAGE || marker < FIRST_SEGMENT_MARKER) {
                this.dropFrame();
            } else if (this.offset + 3 < bytes.length) {
                this.isInScan = marker === START_OF_SCAN;
                this.offset += 2 + bytes[this.offset + 2] * 256 + bytes[this.offset + 3];
            } else {
                break;
            }
        }
        return newestFrame;
    }

    /** Moves offset to the next marker, and returns whether both of its bytes have arrived. */
    seekMarker(bytes) {
        if (this.offset >= bytes.length) return false;
        const markerIndex = bytes.indexOf(MARKER_PREFIX, this.offset);
        // Outside a scan, segments are adjacent.
        if (markerIndex !== this.offset && this.frameStart >= 0 && !this.isInScan) this.dropFrame();
        this.offset = markerIndex < 0 ? bytes.length : markerIndex;
        return this.offset + 1 < bytes.length;
    }

    /** After corrupt bytes, offset may be at a thumbnail. A real frame follows a header line or a frame. */
    startFrame(bytes) {
        if (this.frameStart >= 0) this.dropFrame();
        const previousByte = bytes[this.offset - 1];
        if (!this.isResynchronizing || previousByte === LINE_FEED || previousByte === END_OF_IMAGE) {
            this.frameStart = this.offset;
            this.isInScan = false;
            this.isResynchronizing = false;
        }
        this.offset += 2;
    }

    dropFrame() {
        this.frameStart = -1;
        this.isResynchronizing = true;
    }

    appendChunk(chunk) {
        const requiredBytes = this.byteCount + chunk.length;
        if (requiredBytes > this.buffer.length) {
            const largerBuffer = new Uint8Array(Math.max(requiredBytes, 2 * this.buffer.length));
            largerBuffer.set(this.buffer.subarray(0, this.byteCount));
            this.buffer = largerBuffer;
        }
        this.buffer.set(chunk, this.byteCount);
        this.byteCount = requiredBytes;
    }

    /** Between frames it keeps the byte before offset, which startFrame reads. */
    discardConsumedBytes() {
        const discardCount =
            this.frameStart >= 0 ? this.frameStart : Math.min(this.offset, this.byteCount) - 1;
        if (discardCount <= 0) return;
        this.buffer.copyWithin(0, discardCount, this.byteCount);
        this.byteCount -= discardCount;
        this.offset -= discardCount;
        if (this.frameStart >= 0) this.frameStart = 0;
    }
}
