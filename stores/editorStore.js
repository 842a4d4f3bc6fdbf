import { createStore } from 'zustand';
import { getPanelSnapshot } from '../services/api/snapshots';
import { queryClient } from '../services/queryClient';
import { createSaveQueue } from '../services/saveQueue';
import { sendOperation } from '../services/sendOperation';
import { warnBeforeUnload } from '../services/unloadWarning';
import { getInverseOperations, pushEntry, removeOperation } from '../utils/editor/history';
import { applyOperation } from '../utils/editor/operations';
import { isTransientError } from '../utils/errors';
import { createPromptStore } from './createPromptStore';
import { onSignOut } from './session';
import { showErrorToast } from './toast';

/** Asks for the PIN of `prompt.tile` when the server demands it for an edit. */
export const useEditorPinStore = createPromptStore();

// A store outlives its screen, so its queue keeps saving after the user leaves the editor.
const storesByPanelId = new Map();

function createEditorStore(initialSnapshot) {
    const panelId = initialSnapshot.panel.id;
    const store = createStore(() => ({
        snapshot: initialSnapshot,
        savedOperations: [],
        pendingOperations: [],
        draft: initialSnapshot,
        isRetrying: false,
        isOpen: false,
        undoStack: [],
        redoStack: [],
    }));
    const { getState, setState } = store;
    const isSessionCurrent = () => storesByPanelId.get(panelId)?.getState === getState;

    /** The draft is always the server's snapshot plus the operations that it may not contain yet. */
    function updateDraft(changes) {
        const { snapshot, savedOperations, pendingOperations } = { ...getState(), ...changes };
        const draft = [...savedOperations, ...pendingOperations].reduce(applyOperation, snapshot);
        setState({ ...changes, draft });
    }

    function getNewerSnapshot({ panel, tiles }) {
        const { snapshot } = getState();
        return panel.revision >= snapshot.panel.revision ? { panel, tiles } : snapshot;
    }

    /** A stream event can predate a save, so only a snapshot requested after it proves it is included. */
    async function confirmSavedOperations() {
        const { savedOperations } = getState();
        const snapshot = await getPanelSnapshot(panelId).catch(() => null);
        // Without a snapshot the operations stay applied until the next call.
        if (!snapshot) return;
        updateDraft({
            snapshot: getNewerSnapshot(snapshot),
            savedOperations: getState().savedOperations.filter((saved) => !savedOperations.includes(saved)),
        });
    }

    async function sendWithPinPrompt(operation) {
        try {
            await sendOperation(panelId, operation);
        } catch (error) {
            if (error.code !== 'pinRequired') throw error;
            // The draft may lack pinLength: a new tile can inherit a PIN on the server.
            const tile = (await getPanelSnapshot(panelId)).tiles.find(({ id }) => id === operation.tile.id);
            const isGranted =
                tile && getState().isOpen && (await useEditorPinStore.getState().open({ tile }));
            if (!isGranted) throw error;
            await sendOperation(panelId, operation);
        }
    }

    const queue = createSaveQueue({
        // After a sign-out, the remaining operations are dropped.
        send: (operation) => isSessionCurrent() && sendWithPinPrompt(operation),
        isRetryable: isTransientError,
        onSaved: (operation) => setState({ savedOperations: [...getState().savedOperations, operation] }),
        onRefused(operation, error) {
            setState(({ undoStack, redoStack }) => ({
                undoStack: removeOperation(undoStack, operation),
                redoStack: removeOperation(redoStack, operation),
            }));
            if (isSessionCurrent()) showErrorToast(error, "That change wasn't saved");
        },
        onChange(queueState) {
            updateDraft(queueState);
            if (queueState.pendingOperations.length > 0 || !isSessionCurrent()) return;
            confirmSavedOperations();
            if (!getState().isOpen) invalidatePanelList();
        },
    });

    /** Applies `operations` at once and saves them. See `pushEntry` and `enqueue` for `mergeKey`. */
    function commit(operations, mergeKey) {
        if (operations.length === 0) return;
        const { undoStack, draft } = getState();
        setState({ undoStack: pushEntry(undoStack, draft, operations, mergeKey), redoStack: [] });
        queue.enqueue(operations, mergeKey);
    }

    function revertLastEntry(sourceKey, targetKey) {
        const { draft, [sourceKey]: sourceStack, [targetKey]: targetStack } = getState();
        if (sourceStack.length === 0) return;
        const operations = getInverseOperations(sourceStack.at(-1));
        setState({
            [sourceKey]: sourceStack.slice(0, -1),
            [targetKey]: pushEntry(targetStack, draft, operations),
        });
        queue.enqueue(operations);
    }

    return {
        ...store,
        commit,
        flush: queue.flush,
        undo: () => revertLastEntry('undoStack', 'redoStack'),
        redo: () => revertLastEntry('redoStack', 'undoStack'),
        receiveSnapshot: (snapshot) => updateDraft({ snapshot: getNewerSnapshot(snapshot) }),
        open() {
            setState({ isOpen: true });
            if (getState().savedOperations.length > 0) confirmSavedOperations();
        },
        close() {
            setState({ isOpen: false, undoStack: [], redoStack: [] });
            useEditorPinStore.getState().close(false);
            queue.flush();
            invalidatePanelList();
        },
    };
}

function invalidatePanelList() {
    queryClient.invalidateQueries({ queryKey: ['panels'] });
}

/** Returns the editor store of `snapshot.panel`, creating it from `snapshot` on first use. */
export function getEditorStore(snapshot) {
    const panelId = snapshot.panel.id;
    if (!storesByPanelId.has(panelId)) storesByPanelId.set(panelId, createEditorStore(snapshot));
    return storesByPanelId.get(panelId);
}

onSignOut(() => storesByPanelId.clear());

warnBeforeUnload(() =>
    [...storesByPanelId.values()].some((store) => store.getState().pendingOperations.length > 0),
);
