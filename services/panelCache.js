import { omitMediaUrl } from '../utils/media/mediaSource';
import { readJson, removeItem, writeJson } from './storage';

function getStorageKey(panelId) {
    return `tilelight.panel.v1.${panelId}`;
}

export function readCachedSnapshot(panelId) {
    return readJson(getStorageKey(panelId));
}

/** A media URL often holds a camera's password, and this storage is not encrypted. */
export function writeCachedSnapshot(snapshot) {
    const mediaSources = snapshot.mediaSources.map(omitMediaUrl);
    return writeJson(getStorageKey(snapshot.panel.id), { ...snapshot, mediaSources });
}

export function removeCachedSnapshot(panelId) {
    return removeItem(getStorageKey(panelId));
}
