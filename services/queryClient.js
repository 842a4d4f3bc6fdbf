import { dehydrate, hydrate, QueryCache, QueryClient } from '@tanstack/react-query';
import { isTransientError } from '../utils/errors';
import { readJson, writeJson } from './storage';

const STORAGE_KEY = 'tilelight.queries.v1';

function isPersisted(query) {
    return query.meta?.isPersisted === true && query.state.data !== undefined;
}

export const queryClient = new QueryClient({
    queryCache: new QueryCache({
        onSuccess(_data, query) {
            if (!isPersisted(query)) return;
            writeJson(STORAGE_KEY, dehydrate(queryClient, { shouldDehydrateQuery: isPersisted }));
        },
    }),
    // networkMode 'always' makes an offline request fail at once. The default would queue it.
    defaultOptions: {
        queries: {
            networkMode: 'always',
            refetchOnReconnect: true,
            gcTime: Infinity,
            retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
        },
        mutations: { networkMode: 'always' },
    },
});

/** Loads the last results of the queries marked `meta: {isPersisted: true}`, for an offline start. */
export async function restoreQueries() {
    const dehydratedState = await readJson(STORAGE_KEY);
    if (dehydratedState) hydrate(queryClient, dehydratedState);
}
