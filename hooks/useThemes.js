import { useQuery } from '@tanstack/react-query';
import { listThemes } from '../services/api/themes';

const THEMES_QUERY_KEY = ['themes'];

export function useThemes() {
    return useQuery({ queryKey: THEMES_QUERY_KEY, queryFn: listThemes, meta: { isPersisted: true } });
}
