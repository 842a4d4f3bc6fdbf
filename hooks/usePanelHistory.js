import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getPanelHistory } from '../services/api/history';
import { trackHistory } from '../stores/historyStore';
import { usePanelStore } from '../stores/panelStore';
import { getSeriesTarget } from '../utils/history/series';
import { isPanelConnected } from '../utils/panelState';

const RETRY_INTERVAL_MS = 60_000;

/**
 * Loads the open panel's history once its first snapshot is drawn. It loads again only when the tiles
 * show other attributes, or after a disconnection has left a gap.
 */
export function usePanelHistory() {
    const panelId = usePanelStore((state) => state.panelId);
    const tiles = usePanelStore((state) => state.tiles);
    const isConnected = usePanelStore(isPanelConnected);
    const seriesKeys = tiles.flatMap((tile) => getSeriesTarget(tile)?.key ?? []).sort();

    const { data: history } = useQuery({
        queryKey: ['panelHistory', panelId, seriesKeys],
        queryFn: () => getPanelHistory(panelId),
        enabled: isConnected && seriesKeys.length > 0,
        placeholderData: keepPreviousData,
        gcTime: 0,
        refetchOnWindowFocus: false,
        refetchInterval: (query) => query.state.status === 'error' && RETRY_INTERVAL_MS,
    });
    useEffect(() => history && trackHistory(history), [history]);
}
