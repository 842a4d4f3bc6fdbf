export function isLiveSource({ format, refreshSec }) {
    return format === 'mjpg' && refreshSec === 0;
}

export function isStaticSource({ format, refreshSec, uploadedAssetId }) {
    return Boolean(uploadedAssetId) || (format !== 'mjpg' && refreshSec === 0);
}

/** Returns `source` for unencrypted storage. `isUrlOmitted` distinguishes it from a private source. */
export function omitMediaUrl({ url, ...source }) {
    return url ? { ...source, isUrlOmitted: true } : source;
}
