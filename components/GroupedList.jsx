import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, MAX_WIDTHS_PX, RADII, SPACING } from '../constants/tokens';
import PullToRefresh from './PullToRefresh';
import SectionLabel from './SectionLabel';

function renderSectionLabel({ section }) {
    return <SectionLabel style={styles.label}>{section.title}</SectionLabel>;
}

/** A screen's list with one card per section. Each row draws its own part of the card, so rows virtualize. */
export default function GroupedList({ renderRow, onRefresh, ...listProps }) {
    const paddingBottom = useSafeAreaInsets().bottom + SPACING.gutter;

    function renderCell({ item, index, section }) {
        const isLast = index === section.data.length - 1;
        return (
            <View style={[styles.cell, index === 0 && styles.cellFirst, isLast && styles.cellLast]}>
                <View style={index > 0 && styles.divider}>{renderRow(item)}</View>
            </View>
        );
    }

    return (
        <SectionList
            renderItem={renderCell}
            renderSectionHeader={renderSectionLabel}
            stickySectionHeadersEnabled={false}
            initialNumToRender={20}
            contentContainerStyle={[styles.content, { paddingBottom }]}
            refreshControl={<PullToRefresh onRefresh={onRefresh} />}
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        alignSelf: 'center',
        width: '100%',
        maxWidth: MAX_WIDTHS_PX.page,
        paddingHorizontal: SPACING.gutter,
    },
    label: { paddingTop: 18, paddingBottom: SPACING.gap },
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
