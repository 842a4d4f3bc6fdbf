import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/tokens';
import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/** Takes the space of a query that has no data: its error with a retry, or else a grid of skeletons. */
export default function QueryPlaceholder({ query, rowHeights, columnCount = 1 }) {
    if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return (
        <View accessible role="progressbar" aria-label="Loading" style={styles.grid}>
            {rowHeights.map((height, rowIndex) => (
                <View key={rowIndex} style={[styles.row, { height }]}>
                    {Array.from({ length: columnCount }, (_, columnIndex) => (
                        <Skeleton key={columnIndex} style={styles.cell} />
                    ))}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { gap: SPACING.gap },
    row: { flexDirection: 'row', gap: SPACING.gap },
    cell: { flex: 1 },
});
