import range from 'lodash/range';
import { FlatList, StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../../constants/tokens';
import ErrorState from '../../ErrorState';
import Skeleton from '../../Skeleton';

function Divider() {
    return <View style={styles.divider} />;
}

/** A virtualized card of `items`, which are undefined while `query` has no data. */
export default function OptionList({ query, items, emptyState, renderRow }) {
    if (!items && query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
    if (!items) {
        return (
            <View style={styles.skeletons}>
                {range(4).map((index) => (
                    <Skeleton key={index} style={styles.skeleton} />
                ))}
            </View>
        );
    }
    return (
        <FlatList
            data={items}
            renderItem={({ item }) => renderRow(item)}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={emptyState}
            keyboardShouldPersistTaps="handled"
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
    skeletons: { gap: SPACING.gap },
    skeleton: { height: 62 },
});
