import { useHistoryStore } from '../stores/historyStore';
import { getSeriesTarget, listIntervals } from '../utils/history/series';
import { useCurrentMinute } from './useCurrentMinute';

/** Returns the last 24 hours of `tile`'s series as `intervals`, oldest first. */
export function useTileHistory(tile) {
    const target = getSeriesTarget(tile);
    const points = useHistoryStore((state) => state.pointsByKey[target?.key]);
    const nowMs = useCurrentMinute();
    return { target, nowMs, intervals: listIntervals(points ?? [], nowMs) };
}
