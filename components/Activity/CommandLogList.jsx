import ScrollText from 'lucide-react-native/icons/scroll-text';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/tokens';
import { useCommandLogs } from '../../hooks/useCommandLogs';
import { useServerTime } from '../../hooks/useServerTime';
import { groupLogsByDay } from '../../utils/commandLog';
import Button from '../Button';
import EmptyState from '../EmptyState';
import GroupedList from '../GroupedList';
import QueryPlaceholder from '../QueryPlaceholder';
import StaleDataBanner from '../StaleDataBanner';
import CommandLogRow from './CommandLogRow';

function EmptyList({ query }) {
    if (!query.data) return <QueryPlaceholder query={query} rowHeights={[266, 200]} />;
    return (
        <EmptyState
            icon={ScrollText}
            title="No activity yet"
            message="When you or someone you share with uses a tile, it shows up here."
        />
    );
}

export default function CommandLogList({ locationId }) {
    const query = useCommandLogs(locationId);
    const nowMs = useServerTime();

    function loadNextPage() {
        if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
    }

    return (
        <GroupedList
            sections={groupLogsByDay(query.data, nowMs)}
            renderRow={(commandLog) => <CommandLogRow commandLog={commandLog} />}
            onRefresh={query.refetch}
            onEndReached={query.isFetchNextPageError ? undefined : loadNextPage}
            ListHeaderComponent={<StaleDataBanner query={query} />}
            ListEmptyComponent={<EmptyList query={query} />}
            ListFooterComponent={
                query.hasNextPage && (
                    <Button
                        label={
                            query.isFetchNextPageError
                                ? "Couldn't load more. Try again"
                                : 'Show earlier activity'
                        }
                        variant="plain"
                        isLoading={query.isFetchingNextPage}
                        onPress={loadNextPage}
                        style={styles.footer}
                    />
                )
            }
        />
    );
}

const styles = StyleSheet.create({
    footer: { marginTop: SPACING.gap },
});
