import { Keyboard, StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/tokens';
import GroupedList from '../../GroupedList';
import QueryPlaceholder from '../../QueryPlaceholder';

const SKELETON_ROW_HEIGHTS = [62, 62, 62, 62];

/**
 * A virtualized card of `items`, which are undefined while `query` has no data. `header` scrolls with
 * them, so that a phone in landscape has room for the rows.
 */
export default function OptionList({ query, items, header, emptyState, renderRow }) {
    return (
        <View style={styles.list}>
            <GroupedList
                sections={items?.length > 0 ? [{ data: items }] : []}
                renderRow={renderRow}
                renderSectionHeader={null}
                ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
                ListEmptyComponent={
                    items ? emptyState : <QueryPlaceholder query={query} rowHeights={SKELETON_ROW_HEIGHTS} />
                }
                keyboardShouldPersistTaps="handled"
                windowSize={7}
                onRefresh={query.refetch}
                onScrollBeginDrag={Keyboard.dismiss}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    // GroupedList has its own gutter.
    list: { flex: 1, marginHorizontal: -SPACING.gutter },
    header: { gap: 16, paddingBottom: 16 },
});
