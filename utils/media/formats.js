import { hasHttpScheme, parseMediaUrl } from './mediaUrl';

/** The first content type of a format is its standard one. */
export const FORMATS = {
    jpg: { contentTypes: ['image/jpeg', 'image/jpg', 'image/pjpeg'], extensions: ['jpg', 'jpeg'] },
    png: { contentTypes: ['image/png'], extensions: ['png'] },
    gif: { contentTypes: ['image/gif'], extensions: ['gif'] },
    mjpg: {
        contentTypes: ['multipart/x-mixed-replace', 'video/x-motion-jpeg'],
        extensions: ['mjpg', 'mjpeg'],
    },
};

const GENERIC_CONTENT_TYPES = ['', 'application/octet-stream', 'binary/octet-stream'];

const UNSUPPORTED_KINDS = {
    video: {
        typePattern: /^video\/|mpegurl|dash/,
        extensions: ['m3u8', 'mp4', 'mov', 'webm', 'mkv', 'avi', 'flv', 'mpd'],
    },
    webPage: { typePattern: /html/, extensions: ['html', 'htm'] },
    other: {
        typePattern: /./,
        extensions: ['bmp', 'webp', 'svg', 'tif', 'tiff', 'heic', 'avif', 'ico', 'pdf'],
    },
};

function findName(table, predicate) {
    return Object.keys(table).find((name) => predicate(table[name]));
}

function getMediaType(contentType) {
    return (contentType ?? '').split(';')[0].trim().toLowerCase();
}

export function getContentTypeFormat(contentType) {
    return findName(FORMATS, ({ contentTypes }) => contentTypes.includes(getMediaType(contentType)));
}

/**
 * Classifies `url` by `contentType` or, if that is missing or generic, by its extension.
 * @returns {{format?: string, unsupportedKind?: 'video' | 'webPage' | 'other'}} Neither is set if unknown.
 */
export function classifyMedia(url, contentType) {
    if (!hasHttpScheme(url)) return { unsupportedKind: /^rt[sm]p/i.test(url) ? 'video' : 'other' };

    const mediaType = getMediaType(contentType);
    if (GENERIC_CONTENT_TYPES.includes(mediaType)) {
        const hasExtension = ({ extensions }) => extensions.includes(parseMediaUrl(url)?.extension);
        return {
            format: findName(FORMATS, hasExtension),
            unsupportedKind: findName(UNSUPPORTED_KINDS, hasExtension),
        };
    }
    const format = getContentTypeFormat(mediaType);
    if (format) return { format };
    return { unsupportedKind: findName(UNSUPPORTED_KINDS, ({ typePattern }) => typePattern.test(mediaType)) };
}
