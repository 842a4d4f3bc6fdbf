import Eye from 'lucide-react-native/icons/eye';
import { executeScene, sendDeviceCommand } from '../services/api/commands';
import { triggerHaptic } from '../services/haptics';
import { isPanelReadOnly } from '../utils/panelState';
import { getCommandLabel, needsConfirmation } from '../utils/tiles/commandRules';
import { confirmAction, useConfirmationStore } from './confirmation';
import { createPromptStore } from './createPromptStore';
import { sendCommand, sendDebouncedCommand, showCommandError } from './deviceCommands';
import { useMediaViewerStore } from './mediaStore';
import { usePanelStore } from './panelStore';
import { hasPinGrant, requestPin, usePinPromptStore } from './pinStore';
import { showToast } from './toast';

// The second tap of a double tap can land on the confirm button, so it starts disabled.
const CONFIRM_DELAY_MS = 500;
// An unanswered confirmation would otherwise leave the door one tap from opening.
const CONFIRM_TIMEOUT_MS = 30_000;

export const useDeviceSheetStore = createPromptStore();

function isViewer() {
    return usePanelStore.getState().role === 'viewer';
}

function showViewOnlyToast() {
    showToast({ icon: Eye, title: 'View only', message: "You can watch this panel, but can't control it." });
}

async function confirmCommand(label, actionLabel) {
    const timeoutId = setTimeout(() => useConfirmationStore.getState().close(false), CONFIRM_TIMEOUT_MS);
    const isConfirmed = await confirmAction({
        title: `${actionLabel} ${label}?`,
        confirmLabel: actionLabel,
        confirmDelayMs: CONFIRM_DELAY_MS,
    });
    clearTimeout(timeoutId);
    return isConfirmed;
}

/** Asks for the tile's PIN if it has no current grant, or else for a confirmation if `isSensitive`. */
export async function authorizeTile(tile, { label, actionLabel, isSensitive = false }) {
    if (tile.pinLength && isViewer()) {
        showViewOnlyToast();
        return false;
    }
    if (tile.pinLength && !hasPinGrant(tile.id))
        return requestPin({ tileId: tile.id, title: label, actionLabel });
    return !isSensitive || confirmCommand(label, actionLabel);
}

/** The connection is checked last, because it can drop while a prompt is open. */
async function authorizeCommand(tile, options) {
    if (!(await authorizeTile(tile, options))) return false;
    if (isPanelReadOnly(usePanelStore.getState())) {
        showToast({ tone: 'error', title: 'Command failed', message: "This panel isn't connected." });
        return false;
    }
    triggerHaptic(options.isSensitive ? 'medium' : 'light');
    return true;
}

export async function runTileCommand(tile, label, command, { isDebounced = false } = {}) {
    if (isViewer()) {
        showViewOnlyToast();
        // The server refuses the request, and logs the attempt for the owner.
        await Promise.allSettled([sendDeviceCommand(tile.deviceId, { tileId: tile.id, ...command })]);
        return;
    }
    const device = usePanelStore.getState().devicesById[tile.deviceId];
    const options = {
        label,
        actionLabel: getCommandLabel(command),
        isSensitive: needsConfirmation(tile, device, command),
    };
    if (!(await authorizeCommand(tile, options))) return;
    if (isDebounced) sendDebouncedCommand(tile, command);
    else await sendCommand(tile, command);
}

export async function runSceneTile(tile, label) {
    const sendRequest = () => executeScene(tile.sceneId, { tileId: tile.id });
    if (isViewer()) {
        showViewOnlyToast();
        await Promise.allSettled([sendRequest()]);
        return;
    }
    if (!(await authorizeCommand(tile, { label, actionLabel: 'Run' }))) return;
    try {
        await sendRequest();
        showToast({ tone: 'success', title: label, message: 'Scene started' });
    } catch (error) {
        showCommandError(tile, error);
    }
}

export async function openDeviceSheet(tile, label) {
    triggerHaptic('medium');
    if (await authorizeTile(tile, { label, actionLabel: 'Continue' })) {
        useDeviceSheetStore.getState().open({ tileId: tile.id });
    }
}

export async function openMediaViewer(tile, label) {
    if (await authorizeTile(tile, { label, actionLabel: 'Open' })) {
        useMediaViewerStore.getState().open({ tileId: tile.id });
    }
}

export function closeTilePrompts() {
    [useDeviceSheetStore, usePinPromptStore, useConfirmationStore].forEach((store) =>
        store.getState().close(false),
    );
}
