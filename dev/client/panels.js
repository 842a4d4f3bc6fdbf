function getIdByName(records, name) {
    if (!records[name]) throw new Error(`"${name}" is not one of: ${Object.keys(records).join(', ')}`);
    return records[name].id;
}

async function buildTileRequest(api, location, tile) {
    const { device, scene, media, ...fields } = typeof tile === 'string' ? { device: tile } : tile;
    if (device) return { kind: 'device', deviceId: getIdByName(location.devices, device), ...fields };
    if (scene) return { kind: 'scene', sceneId: getIdByName(location.scenes, scene), ...fields };
    if (!media) return fields;
    const source = await api.post('/media-sources', { refreshSec: 0, fit: 'cover', ...media });
    return { kind: 'media', mediaId: source.id, ...fields };
}

/**
 * `tile` is a device label, or a TileCreate body in which `device` (a label), `scene` (a name) or `media` (a
 * MediaSourceCreate body) can replace `kind` and the id.
 */
export async function createTile(api, location, panelId, tile) {
    return api.post('/tiles', { panelId, ...(await buildTileRequest(api, location, tile)) });
}

export async function createPanel(api, location, { tiles = [], ...settings }) {
    const panel = await api.post('/panels', { locationId: location.id, ...settings });
    const createdTiles = [];
    for (const tile of tiles) createdTiles.push(await createTile(api, location, panel.id, tile));
    return { ...panel, tiles: createdTiles };
}
