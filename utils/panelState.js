import { replaceEqualDeep } from '@tanstack/react-query';
import { mergeStates } from './tiles/deviceStates';
import { isSettled } from './tiles/pendingStates';

export const INITIAL_PANEL_STATE = {
    panelId: null,
    /** @type {'connecting' | 'live' | 'polling' | 'offline' | 'unreachable'} */
    connection: 'connecting',
    removalReason: null,
    panel: null,
    location: null,
    theme: null,
    role: null,
    connectorState: null,
    /** When the states were last known to be current. */
    serverTime: null,
    tiles: [],
    devicesById: {},
    scenesById: {},
    mediaSourcesById: {},
    pendingStatesByDeviceId: {},
};

function indexById(items) {
    return Object.fromEntries(items.map((item) => [item.id, item]));
}

/** Every unchanged object keeps its identity, so that its memoized tile does not render. */
function applySnapshot(state, { tiles, devices, scenes, mediaSources, panel, location, theme, ...fields }) {
    const previousTilesById = indexById(state.tiles);
    const nextTiles = tiles.map((tile) => replaceEqualDeep(previousTilesById[tile.id], tile));
    const hasSameTiles =
        nextTiles.length === state.tiles.length &&
        nextTiles.every((tile, index) => tile === state.tiles[index]);
    return {
        ...fields,
        panel: replaceEqualDeep(state.panel, panel),
        location: replaceEqualDeep(state.location, location),
        theme: replaceEqualDeep(state.theme, theme),
        tiles: hasSameTiles ? state.tiles : nextTiles,
        devicesById: replaceEqualDeep(state.devicesById, indexById(devices)),
        scenesById: replaceEqualDeep(state.scenesById, indexById(scenes)),
        mediaSourcesById: replaceEqualDeep(state.mediaSourcesById, indexById(mediaSources)),
    };
}

function applyDeviceState({ devicesById }, { deviceId, states, ...healthFields }) {
    const device = devicesById[deviceId];
    if (!device) return {};
    return {
        devicesById: { ...devicesById, [deviceId]: { ...mergeStates(device, states), ...healthFields } },
    };
}

const EVENT_REDUCERS = {
    snapshot: applySnapshot,
    deviceState: applyDeviceState,
    heartbeat: (_state, { serverTime }) => ({ serverTime }),
};

function settlePendingStates(previousState, { devicesById, pendingStatesByDeviceId }) {
    const entries = Object.entries(pendingStatesByDeviceId).map(([deviceId, pendingStates]) => [
        deviceId,
        pendingStates.filter(
            (pending) => !isSettled(pending, previousState.devicesById[deviceId], devicesById[deviceId]),
        ),
    ]);
    const remainingEntries = entries.filter(([, pendingStates]) => pendingStates.length > 0);
    return replaceEqualDeep(pendingStatesByDeviceId, Object.fromEntries(remainingEntries));
}

/** Returns the panel state after a batch of stream events. */
export function applyPanelEvents(state, events) {
    const nextState = events.reduce(
        (current, { type, data }) => ({ ...current, ...EVENT_REDUCERS[type]?.(current, data) }),
        state,
    );
    return { ...nextState, pendingStatesByDeviceId: settlePendingStates(state, nextState) };
}

/** The inverse of applying a `snapshot` event. */
export function createSnapshot(state) {
    const { panel, location, theme, role, connectorState, serverTime, tiles } = state;
    return {
        panel,
        location,
        theme,
        role,
        connectorState,
        serverTime,
        tiles,
        devices: Object.values(state.devicesById),
        scenes: Object.values(state.scenesById),
        mediaSources: Object.values(state.mediaSourcesById),
    };
}

export function isPanelConnected({ connection }) {
    return connection === 'live' || connection === 'polling';
}

/**
 * Returns why the states may be out of date, or null if they are current.
 * @returns {'offline' | 'unreachable' | 'expired' | 'unauthorized' | 'connecting' | 'hubUnreachable' | null}
 */
export function getStaleReason({ connection, connectorState, location }) {
    if (connection === 'offline' || connection === 'unreachable') return connection;
    if (connectorState === 'expired' || connectorState === 'unauthorized') return connectorState;
    if (connection === 'connecting') return connection;
    return location?.isHubReachable ? null : 'hubUnreachable';
}

/** Commands stay enabled in a hub outage: the hub may have recovered since the server last called it. */
export function isPanelReadOnly(state) {
    return state.panel === null || ![null, 'hubUnreachable'].includes(getStaleReason(state));
}
