import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../constants/tokens';
import ListRow from './ListRow';

/** A ListRow that draws its own part of a RowGroup's card, so that a list can virtualize it. */
export default function GroupedListRow({ isFirst, isLast, ...rowProps }) {
    return (
        <View style={[styles.cell, isFirst && styles.cellFirst, isLast && styles.cellLast]}>
            <ListRow style={!isFirst && styles.divider} {...rowProps} />
        </View>
    );
}

const styles = StyleSheet.create({
    cell: {
        paddingHorizontal: 16,
        borderLeftWidth: 1,
        borderRightWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.card,
    },
    cellFirst: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
    cellLast: {
        borderBottomWidth: 1,
        borderBottomLeftRadius: RADII.card,
        borderBottomRightRadius: RADII.card,
    },
    divider: { borderTopWidth: 1, borderTopColor: COLORS.fill },
});
