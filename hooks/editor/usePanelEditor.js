import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { createEditorActions } from '../../stores/editorActions';
import { getEditorStore } from '../../stores/editorStore';
import { usePanelStore } from '../../stores/panelStore';

function selectSaveStatus({ pendingOperations, isRetrying }) {
    if (isRetrying) return 'retrying';
    return pendingOperations.length > 0 ? 'saving' : 'saved';
}

/** Returns the draft of the loaded live panel, and the actions that edit it. */
export function usePanelEditor() {
    const panel = usePanelStore((state) => state.panel);
    const tiles = usePanelStore((state) => state.tiles);
    const [store] = useState(() => getEditorStore({ panel, tiles }));
    const actions = useMemo(() => createEditorActions(store), [store]);

    useLayoutEffect(() => store.receiveSnapshot({ panel, tiles }), [store, panel, tiles]);

    useEffect(() => {
        store.open();
        // A suspended app runs no timers, so debounced edits are sent when the app state changes.
        const subscription = AppState.addEventListener('change', store.flush);
        return () => {
            subscription.remove();
            store.close();
        };
    }, [store]);

    return {
        actions,
        draft: useStore(store, (state) => state.draft),
        saveStatus: useStore(store, selectSaveStatus),
        canUndo: useStore(store, (state) => state.undoStack.length > 0),
        canRedo: useStore(store, (state) => state.redoStack.length > 0),
    };
}
