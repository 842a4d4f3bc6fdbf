import { useInfiniteQuery } from '@tanstack/react-query';
import { listCommandLogs } from '../services/api/commandLogs';

const flattenPages = ({ pages }) => pages.flatMap((page) => page.items);

export function useCommandLogs(locationId) {
    return useInfiniteQuery({
        queryKey: ['commandLogs', locationId],
        queryFn: ({ pageParam }) => listCommandLogs(locationId, pageParam),
        getNextPageParam: (page) => page.nextCursor,
        select: flattenPages,
        // A refetch loads every cached page in sequence, so each visit starts from the first.
        gcTime: 0,
    });
}
