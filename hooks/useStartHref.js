import { useLocations } from './useLocations';
import { usePanels } from './usePanels';

/** Returns the first screen of a signed-in user, or null until that is known. */
export function useStartHref() {
    const queries = [useLocations(), usePanels()];
    if (queries.some(({ data }) => data?.length > 0)) return '/panels';
    if (queries.some(({ isFetching }) => isFetching)) return null;
    // With no data at all, Panels Home shows the error and its retry.
    return queries.every(({ data }) => data) ? '/locations' : '/panels';
}
