import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useIconEntries } from '../../hooks/editor/useIconEntries';
import { searchIcons } from '../../utils/editor/iconSearch';
import EmptyState from '../EmptyState';
import ErrorState from '../ErrorState';
import SearchField from '../SearchField';
import Skeleton from '../Skeleton';
import IconGrid from './IconGrid';

export default function IconPicker({ suggestedIconIds, selectedIconId, onSelect }) {
    const { data: entries, error, refetch } = useIconEntries();
    const [query, setQuery] = useState('');
    // The grid renders at low priority, so a keystroke never waits for it.
    const deferredQuery = useDeferredValue(query);
    const iconIds = useMemo(
        () => entries && searchIcons(entries, deferredQuery, suggestedIconIds),
        [entries, deferredQuery, suggestedIconIds],
    );

    function renderResults() {
        if (error) return <ErrorState error={error} onRetry={refetch} />;
        if (!iconIds) return <Skeleton style={styles.skeleton} />;
        if (iconIds.length === 0) {
            return (
                <EmptyState
                    icon={SearchX}
                    title="No icons found"
                    message="Try a simpler word, like lamp or door."
                />
            );
        }
        return (
            <IconGrid
                query={deferredQuery}
                iconIds={iconIds}
                selectedIconId={selectedIconId}
                onSelect={onSelect}
            />
        );
    }

    return (
        <>
            <SearchField
                value={query}
                placeholder={entries ? `Search ${entries.length.toLocaleString()} icons` : 'Search icons'}
                onChangeText={setQuery}
            />
            {renderResults()}
        </>
    );
}

const styles = StyleSheet.create({
    skeleton: { flex: 1 },
});
