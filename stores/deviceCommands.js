import { focusManager } from '@tanstack/react-query';
import { sendDeviceCommand } from '../services/api/commands';
import { isPanelConnected } from '../utils/panelState';
import { getAttributeState } from '../utils/tiles/deviceStates';
import { addPendingStates, isTransitionalValue } from '../utils/tiles/pendingStates';
import { usePanelStore } from './panelStore';
import { clearPinGrant } from './pinStore';
import { showErrorToast, showToast } from './toast';

const DEBOUNCE_MS = 800;
// Both leave time for the status read that the server makes about 10 s after an unconfirmed command.
const CONFIRMATION_TIMEOUT_MS = 15_000;
const MOVEMENT_TIMEOUT_MS = 45_000;

const debouncedCommandsByKey = new Map();
let lastCommandId = 0;

function getDebounceKey(tile, { command }) {
    return `${tile.id} ${command}`;
}

function cancelDebouncedCommand(key) {
    clearTimeout(debouncedCommandsByKey.get(key)?.timeoutId);
    debouncedCommandsByKey.delete(key);
}

function getPendingStates(deviceId) {
    return usePanelStore.getState().pendingStatesByDeviceId[deviceId] ?? [];
}

function setPendingStates(deviceId, pendingStates) {
    usePanelStore.setState((state) => ({
        pendingStatesByDeviceId: { ...state.pendingStatesByDeviceId, [deviceId]: pendingStates },
    }));
}

/** Draws the expected result of `command` at once. Returns the id of its pending states. */
function showPendingCommand({ deviceId, component }, command, isDraft) {
    lastCommandId += 1;
    const device = usePanelStore.getState().devicesById[deviceId];
    if (device) {
        const fields = { commandId: lastCommandId, isDraft };
        setPendingStates(
            deviceId,
            addPendingStates(getPendingStates(deviceId), { device, component, command }, fields),
        );
    }
    return lastCommandId;
}

function listCommandStates(deviceId, commandId) {
    return getPendingStates(deviceId).filter((state) => state.commandId === commandId);
}

function revertCommand(deviceId, commandId) {
    setPendingStates(
        deviceId,
        getPendingStates(deviceId).filter((state) => state.commandId !== commandId),
    );
}

/** A command has failed if none of its `stateCount` expected changes arrived. */
function expireCommand(deviceId, commandId, stateCount) {
    const pendingStates = listCommandStates(deviceId, commandId);
    if (pendingStates.length === 0) return;
    revertCommand(deviceId, commandId);
    // Without a connection the result is unknown, and "Command failed" could describe an open door.
    if (!isPanelConnected(usePanelStore.getState())) return;

    const device = usePanelStore.getState().devicesById[deviceId];
    const unconfirmedStates = pendingStates.filter(
        (state) => getAttributeState(device, state).value !== state.expectedValue,
    );
    if (device && unconfirmedStates.length === stateCount) {
        showToast({ tone: 'error', title: 'Command failed', message: `${device.label} didn't respond.` });
    }
}

export function showCommandError(tile, error) {
    if (error.code === 'pinRequired') clearPinGrant(tile.id);
    showErrorToast(error, error.code === 'commandFailed' ? undefined : 'Command failed');
}

/** Sends `command` once. If it fails or the hub never confirms it, the tile returns to its prior state. */
export async function sendCommand(tile, command) {
    cancelDebouncedCommand(getDebounceKey(tile, command));
    const commandId = showPendingCommand(tile, command, false);
    const pendingStates = listCommandStates(tile.deviceId, commandId);
    try {
        await sendDeviceCommand(tile.deviceId, { tileId: tile.id, ...command });
        const isMovement = pendingStates.some(({ value }) => isTransitionalValue(value));
        setTimeout(
            () => expireCommand(tile.deviceId, commandId, pendingStates.length),
            isMovement ? MOVEMENT_TIMEOUT_MS : CONFIRMATION_TIMEOUT_MS,
        );
    } catch (error) {
        revertCommand(tile.deviceId, commandId);
        showCommandError(tile, error);
    }
}

/** Draws each value of a stepper at once, and sends only the last one of a quick series. */
export function sendDebouncedCommand(tile, command) {
    const key = getDebounceKey(tile, command);
    showPendingCommand(tile, command, true);
    cancelDebouncedCommand(key);
    const timeoutId = setTimeout(() => sendCommand(tile, command), DEBOUNCE_MS);
    debouncedCommandsByKey.set(key, { tile, command, timeoutId });
}

// Timers stop in the background, so a debounced command would otherwise be sent on resume, hours later.
focusManager.subscribe(() =>
    debouncedCommandsByKey.forEach(({ tile, command }) => sendCommand(tile, command)),
);
