export function joinBytes(...parts) {
    return new Uint8Array(Buffer.concat(parts.map((part) => Buffer.from(part))));
}

function buildSegment(marker, payload) {
    const length = payload.length + 2;
    return joinBytes([0xff, marker, length >> 8, length & 0xff], payload);
}

/** The data is byte-stuffed, and ends with a restart marker and a fill byte. */
function buildScan(data) {
    const stuffedData = Array.from(data).flatMap((byte) => (byte === 0xff ? [0xff, 0x00] : byte));
    return joinBytes(buildSegment(0xda, [1, 1, 0, 0, 63, 0]), stuffedData, [0xff, 0xd0, 0xff]);
}

/** Builds bytes with the marker structure of a JPEG. Several `scans` make it progressive. */
export function buildJpeg({ scans = [[1, 2, 3]], hasThumbnail = false } = {}) {
    return joinBytes(
        [0xff, 0xd8],
        hasThumbnail ? buildSegment(0xe1, joinBytes('Exif\0\0', buildJpeg({ scans: [[9, 9]] }))) : [],
        ...scans.flatMap((data) => [buildSegment(0xc4, [0, 1, 2]), buildScan(data)]),
        [0xff, 0xd9],
    );
}

export function buildPart(frame, { boundaryLine = '--frame', lineEnd = '\r\n', hasLength = true } = {}) {
    const lines = [boundaryLine, 'Content-Type: image/jpeg', hasLength && `Content-Length: ${frame.length}`];
    return joinBytes([...lines.filter(Boolean), '', ''].join(lineEnd), frame, lineEnd);
}
