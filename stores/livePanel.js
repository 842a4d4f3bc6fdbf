import { focusManager, onlineManager } from '@tanstack/react-query';
import throttle from 'lodash/throttle';
import { readCachedSnapshot, removeCachedSnapshot, writeCachedSnapshot } from '../services/panelCache';
import { PanelConnection } from '../services/panelConnection';
import { queryClient } from '../services/queryClient';
import { syncServerClock } from '../services/serverClock';
import { applyPanelEvents, createSnapshot, INITIAL_PANEL_STATE } from '../utils/panelState';
import { usePanelStore } from './panelStore';
import { clearSession, onSignOut } from './session';

const BATCH_INTERVAL_MS = 32;
// Limits flash writes on a kiosk. Closing the connection also writes the cache.
const CACHE_INTERVAL_MS = 300_000;
// Long enough for the next screen to take over the same stream.
const RELEASE_DELAY_MS = 1_000;

const kioskCommandListeners = new Set();

let connection = null;
let queuedUpdate = null;
let subscriberCount = 0;
let releaseTimeoutId;

const saveCache = throttle(() => {
    const state = usePanelStore.getState();
    if (state.panel) writeCachedSnapshot(createSnapshot(state));
}, CACHE_INTERVAL_MS);

// The first event of a burst renders at once, and the rest render together.
const applyQueuedUpdate = throttle(() => {
    const { status, events } = queuedUpdate;
    queuedUpdate = null;
    usePanelStore.setState((state) => ({ ...applyPanelEvents(state, events), connection: status }));
    if (events.length > 0) saveCache();
}, BATCH_INTERVAL_MS);

function closeConnection() {
    connection?.close();
    connection = null;
    for (const throttledFunction of [applyQueuedUpdate, saveCache]) {
        throttledFunction.flush();
        throttledFunction.cancel();
    }
    usePanelStore.setState({ connection: onlineManager.isOnline() ? 'connecting' : 'offline' });
}

function removePanel(removalReason) {
    const { panelId } = usePanelStore.getState();
    closeConnection();
    usePanelStore.setState({ ...INITIAL_PANEL_STATE, panelId, removalReason });
    removeCachedSnapshot(panelId);
    if (removalReason === 'signedOut') clearSession();
    else queryClient.invalidateQueries();
}

function handleUpdate(status, events) {
    const heartbeat = events.findLast(({ type }) => type === 'heartbeat');
    if (heartbeat) syncServerClock(heartbeat.data.serverTime);

    const removal = events.find(({ type }) => type === 'accessRemoved');
    if (removal) {
        removePanel(removal.data.reason);
        return;
    }
    queuedUpdate = {
        status: events.length === 0 && !onlineManager.isOnline() ? 'offline' : status,
        events: [...(queuedUpdate?.events ?? []), ...events],
    };
    applyQueuedUpdate();
    for (const { data } of events.filter(({ type }) => type === 'kioskCommand')) {
        kioskCommandListeners.forEach((listener) => listener(data));
    }
}

export function subscribeToKioskCommands(listener) {
    kioskCommandListeners.add(listener);
    return () => kioskCommandListeners.delete(listener);
}

/** Replaces the stream. States are marked stale until the new one delivers its snapshot. */
export function reconnectPanel() {
    closeConnection();
    const { panelId, removalReason } = usePanelStore.getState();
    if (!panelId || removalReason || subscriberCount === 0 || !focusManager.isFocused()) return;
    connection = new PanelConnection(panelId, handleUpdate);
    connection.open();
}

async function restoreCache(panelId) {
    const snapshot = await readCachedSnapshot(panelId);
    const state = usePanelStore.getState();
    if (!snapshot || state.panelId !== panelId || state.panel || state.removalReason) return;
    usePanelStore.setState(applyPanelEvents(state, [{ type: 'snapshot', data: snapshot }]));
}

/** Keeps `panelId` live in the panel store until the returned function is called. */
export function subscribeToPanel(panelId) {
    clearTimeout(releaseTimeoutId);
    subscriberCount += 1;
    const state = usePanelStore.getState();
    if (state.panelId !== panelId || state.removalReason) {
        closeConnection();
        usePanelStore.setState({ ...INITIAL_PANEL_STATE, panelId });
        restoreCache(panelId);
    }
    if (!connection) reconnectPanel();

    return () => {
        subscriberCount -= 1;
        if (subscriberCount === 0) releaseTimeoutId = setTimeout(closeConnection, RELEASE_DELAY_MS);
    };
}

focusManager.subscribe(reconnectPanel);
onlineManager.subscribe(reconnectPanel);
onSignOut(() => {
    applyQueuedUpdate.cancel();
    queuedUpdate = null;
    usePanelStore.setState(INITIAL_PANEL_STATE);
    closeConnection();
});
