import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { useIconEntries } from '../../hooks/editor/useIconEntries';
import { searchIcons } from '../../utils/editor/iconSearch';
import EmptyState from '../EmptyState';
import QueryPlaceholder from '../QueryPlaceholder';
import SearchField from '../SearchField';
import IconGrid from './IconGrid';

export default function IconPicker({ suggestedIconIds, selectedIconId, onSelect }) {
    const entriesQuery = useIconEntries();
    const entries = entriesQuery.data;
    const [query, setQuery] = useState('');
    // The grid renders at low priority, so a keystroke never waits for it.
    const deferredQuery = useDeferredValue(query);
    const iconIds = useMemo(
        () => entries && searchIcons(entries, deferredQuery, suggestedIconIds),
        [entries, deferredQuery, suggestedIconIds],
    );

    function renderResults() {
        if (!iconIds) {
            return <QueryPlaceholder query={entriesQuery} rowHeights={[62, 62, 62, 62]} columnCount={5} />;
        }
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
