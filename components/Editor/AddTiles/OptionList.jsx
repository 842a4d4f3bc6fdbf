import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../../constants/tokens';
import QueryPlaceholder from '../../QueryPlaceholder';

function Divider() {
    return <View style={styles.divider} />;
}

/** A virtualized card of `items`, which are undefined while `query` has no data. */
export default function OptionList({ query, items, emptyState, renderRow }) {
    if (!items) return <QueryPlaceholder query={query} rowHeights={[62, 62, 62, 62]} />;
    return (
        <FlatList
            data={items}
            renderItem={({ item }) => renderRow(item)}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={emptyState}
            keyboardShouldPersistTaps="handled"
            onScrollBeginDrag={Keyboard.dismiss}
            windowSize={7}
            style={styles.list}
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    list: {
        flexGrow: 0,
        borderRadius: RADII.card,
        borderWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.card,
    },
    content: { paddingHorizontal: 18 },
    divider: { height: 1, backgroundColor: COLORS.border },
});
