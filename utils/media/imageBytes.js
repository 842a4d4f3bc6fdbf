import { fromByteArray } from 'base64-js';

const SIGNATURES = {
    'image/jpeg': [0xff, 0xd8, 0xff],
    'image/png': [0x89, 0x50, 0x4e, 0x47],
    'image/gif': [0x47, 0x49, 0x46, 0x38],
};

/** Returns the content type that the first bytes identify, or undefined for an unsupported format. */
export function sniffContentType(bytes) {
    return Object.keys(SIGNATURES).find((contentType) =>
        SIGNATURES[contentType].every((byte, index) => bytes[index] === byte),
    );
}

export function toDataUri(bytes) {
    return `data:${sniffContentType(bytes)};base64,${fromByteArray(bytes)}`;
}

export function concatChunks(chunks) {
    const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
    let offset = 0;
    for (const chunk of chunks) {
        bytes.set(chunk, offset);
        offset += chunk.length;
    }
    return bytes;
}
