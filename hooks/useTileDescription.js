import { describeTile, joinStateText } from '../utils/tiles/describeTile';
import { formatDuration } from '../utils/timeFormat';
import { useCurrentMinute } from './useCurrentMinute';

/** Returns `describeTile`'s result, with the current duration of the state in `stateText`. */
export function useTileDescription(tile, sources) {
    const description = describeTile(tile, sources);
    const nowMs = useCurrentMinute(description.since !== undefined);
    if (nowMs === null) return description;
    return {
        ...description,
        stateText: joinStateText(description.text, formatDuration(description.since, nowMs)),
    };
}
