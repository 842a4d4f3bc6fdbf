import isNil from 'lodash/isNil';
import omitBy from 'lodash/omitBy';
import { createErrorResponse } from './fakeApi';
import { buildLocation, buildPanelSummary, BUILT_IN_THEME } from './fixtures';

const CONTROL_TYPES = { switch: 'light', lock: 'lock', temperature: 'reading', battery: 'reading' };

function buildDevice(id, label, roomName, states) {
    const rows = states.map(([attribute, value, unit]) => {
        const address = { component: 'main', capability: attribute, attribute };
        return {
            option: { ...address, controlType: CONTROL_TYPES[attribute], commands: [] },
            state: { ...address, value, unit },
        };
    });
    return {
        id,
        label,
        roomName,
        category: 'Other',
        components: [{ id: 'main' }],
        supported: true,
        health: 'online',
        lastStatus: rows.map((row) => row.state),
        tileOptions: rows.map((row) => row.option),
    };
}

export const LAMP = buildDevice('lamp', 'Floor lamp', 'Den', [['switch', 'on']]);
export const LOCK = buildDevice('lock', 'Front door', 'Hall', [['lock', 'locked']]);
const SENSOR = buildDevice('sensor', 'Café sensor', 'Hall', [
    ['temperature', 19.8, 'C'],
    ['battery', 84, '%'],
]);
export const REMOVED_DEVICE = { ...LAMP, id: 'removed', label: 'Old lamp', health: 'removed' };

const SCENE = { id: 'scene-1', name: 'Movie night', isRemoved: false };

/** `overrides.pin` stays on the fake server, which sends only its length. */
export function buildStoredTile(device, x, overrides) {
    const target = { kind: 'device', deviceId: device.id, ...device.tileOptions[0] };
    return { id: `${device.id}-tile`, ...target, x, y: 0, w: 1, h: 1, iconId: '', ...overrides };
}

/** Returns `installFakeApi` routes over one in-memory panel, and that panel's `tilesById`. */
export function createEditorServer(initialTiles) {
    const panel = buildPanelSummary({ columns: 3 });
    const tilesById = Object.fromEntries(initialTiles.map((tile) => [tile.id, { ...tile }]));
    const grantedTileIds = new Set();

    function writeRecord(record, changes) {
        panel.revision += 1;
        return Object.assign(record, changes);
    }

    function writeProtectedTile(id, changes) {
        if (tilesById[id].pin && !grantedTileIds.has(id)) return createErrorResponse(403, 'pinRequired');
        return writeRecord(tilesById[id], changes);
    }

    const getSnapshot = () => ({
        panel: { ...panel },
        tiles: Object.values(tilesById)
            .filter((tile) => !tile.isRemoved)
            .map(({ pin, ...tile }) =>
                omitBy(
                    { ...tile, pinLength: pin?.length, controlType: CONTROL_TYPES[tile.attribute] },
                    isNil,
                ),
            ),
        location: buildLocation(),
        theme: BUILT_IN_THEME,
        devices: [LAMP, LOCK, SENSOR, REMOVED_DEVICE].filter(({ id }) =>
            Object.values(tilesById).some((tile) => tile.deviceId === id),
        ),
        scenes: [SCENE],
        mediaSources: [],
        role: panel.role,
        connectorState: 'trial',
        serverTime: new Date().toISOString(),
    });

    const routes = {
        'GET /panels': { items: [panel, buildPanelSummary({ id: 'panel-2', name: 'Upstairs' })] },
        'GET /panels/:id/snapshot': getSnapshot,
        'GET /locations/:id/devices': { items: [SENSOR, LAMP, LOCK] },
        'GET /locations/:id/scenes': { items: [SCENE] },
        'PATCH /panels/:id': ({ body }) => writeRecord(panel, body),
        'PATCH /panels/:id/layout': ({ body: { tiles, ...changes } }) => {
            tiles.forEach((position) => writeRecord(tilesById[position.id], position));
            return writeRecord(panel, changes);
        },
        'POST /tiles': ({ body }) =>
            (tilesById[body.id] ??= writeRecord({ ...tilesById[body.sourceTileId] }, body)),
        'PATCH /tiles/:id': ({ params: { id }, body }) =>
            'pin' in body || 'deviceId' in body
                ? writeProtectedTile(id, body)
                : writeRecord(tilesById[id], body),
        'DELETE /tiles/:id': ({ params }) => writeProtectedTile(params.id, { isRemoved: true }),
        'POST /tiles/:id/restore': ({ params }) => writeRecord(tilesById[params.id], { isRemoved: null }),
        'POST /tiles/:id/pin-grants': ({ params, body }) => {
            if (body.pin !== tilesById[params.id].pin) return createErrorResponse(403, 'wrongPin');
            grantedTileIds.add(params.id);
            return { expiresAt: new Date(Date.now() + 30_000).toISOString() };
        },
    };
    return { routes, panel, tilesById, grantedTileIds, getSnapshot };
}
