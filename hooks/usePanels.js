import { useQuery } from '@tanstack/react-query';
import { listPanels } from '../services/api/panels';

export const PANELS_QUERY_KEY = ['panels'];

export function usePanels() {
    return useQuery({ queryKey: PANELS_QUERY_KEY, queryFn: listPanels, meta: { isPersisted: true } });
}
