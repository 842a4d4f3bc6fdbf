import { create } from 'zustand';
import { appendState, getSeriesKey, getSeriesTarget } from '../utils/history/series';
import { getAttributeState } from '../utils/tiles/deviceStates';
import { usePanelStore } from './panelStore';

/** The open panel's history, as `{timeMs, value}` points by series key. */
export const useHistoryStore = create(() => ({ pointsByKey: {} }));

function recordStates({ tiles, devicesById }, previousState) {
    const pointsByKey = { ...useHistoryStore.getState().pointsByKey };
    for (const tile of tiles) {
        const device = devicesById[tile.deviceId];
        const target = device !== previousState?.devicesById[tile.deviceId] && getSeriesTarget(tile);
        if (target)
            pointsByKey[target.key] = appendState(
                pointsByKey[target.key] ?? [],
                getAttributeState(device, target),
            );
    }
    useHistoryStore.setState({ pointsByKey });
}

/** Stores a PanelHistory and extends it with live states, until the returned function is called. */
export function trackHistory({ items }) {
    const entries = items.map((series) => [
        getSeriesKey(series),
        series.points.map(({ at, value }) => ({ timeMs: Date.parse(at), value })),
    ]);
    useHistoryStore.setState({ pointsByKey: Object.fromEntries(entries) });
    recordStates(usePanelStore.getState());

    const unsubscribe = usePanelStore.subscribe(recordStates);
    return () => {
        unsubscribe();
        useHistoryStore.setState({ pointsByKey: {} });
    };
}
