function getIdByName(records, name) {
    if (!records[name]) throw new Error(`"${name}" is not one of: ${Object.keys(records).join(', ')}`);
    return records[name].id;
}

function buildTileRequest(location, tile) {
    const { device, scene, ...fields } = typeof tile === 'string' ? { device: tile } : tile;
    if (device) return { kind: 'device', deviceId: getIdByName(location.devices, device), ...fields };
    if (scene) return { kind: 'scene', sceneId: getIdByName(location.scenes, scene), ...fields };
    return fields;
}

/**
 * Creates tiles in order. Each is a device label, or a TileCreate body in which `device` (a label) or `scene`
 * (a name) can replace `kind` and the id.
 */
export async function createTiles(api, location, panelId, tiles) {
    const createdTiles = [];
    for (const tile of tiles) {
        createdTiles.push(await api.post('/tiles', { panelId, ...buildTileRequest(location, tile) }));
    }
    return createdTiles;
}

export async function createPanel(api, location, { tiles = [], ...settings }) {
    const panel = await api.post('/panels', { locationId: location.id, ...settings });
    return { ...panel, tiles: await createTiles(api, location, panel.id, tiles) };
}
