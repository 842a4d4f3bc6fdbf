import { useQuery } from '@tanstack/react-query';
import { loadIconIndex } from '../../services/icons';
import { createIconEntries } from '../../utils/editor/iconSearch';

export function useIconEntries() {
    return useQuery({
        queryKey: ['iconEntries'],
        queryFn: async () => createIconEntries(await loadIconIndex()),
        // Unlike Infinity, 'static' also ignores invalidation.
        staleTime: 'static',
    });
}
