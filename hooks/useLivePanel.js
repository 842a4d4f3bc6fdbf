import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { reconnectPanel, subscribeToPanel } from '../stores/livePanel';
import { usePanelStore } from '../stores/panelStore';

function getLoadStatus(state, panelId) {
    if (state.panelId !== panelId) return 'loading';
    if (state.removalReason) return 'removed';
    if (state.panel) return 'ready';
    return state.connection === 'connecting' ? 'loading' : 'failed';
}

/**
 * Keeps `panelId` live in the panel store while the calling screen is focused.
 * @returns {{status: 'loading' | 'ready' | 'failed' | 'removed', retry: () => void}}
 */
export function useLivePanel(panelId) {
    useFocusEffect(useCallback(() => subscribeToPanel(panelId), [panelId]));
    const status = usePanelStore((state) => getLoadStatus(state, panelId));
    return { status, retry: reconnectPanel };
}
