import chunk from 'lodash/chunk';
import { SectionList, StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/tokens';
import { useRefetchWhileFocused } from '../hooks/useRefetchWhileFocused';
import { useTabPageLayout } from '../hooks/useTabPageLayout';
import PullToRefresh from './PullToRefresh';
import QueryPlaceholder from './QueryPlaceholder';
import Screen from './Screen';
import SectionLabel from './SectionLabel';
import StaleDataBanner from './StaleDataBanner';

function renderSectionHeader({ section: { title, trailing } }) {
    return title ? (
        <SectionLabel trailing={trailing} style={styles.sectionLabel}>
            {title}
        </SectionLabel>
    ) : null;
}

/**
 * A tab that shows the items of `query` as a virtualized grid of cards, with its loading, error, offline
 * and empty states.
 * @param {{key: string, title?: string, trailing?: object, items: {id: string}[]}[]} props.sections
 * @param {(contentWidth: number) => {columnCount: number, cardHeight: number}} props.getGridLayout
 */
export default function CardGridPage({ query, header, sections, getGridLayout, renderCard, emptyState }) {
    const { hasSidebar, contentWidth, contentStyle } = useTabPageLayout();
    const { columnCount, cardHeight } = getGridLayout(contentWidth);
    useRefetchWhileFocused(query);

    const rowSections = sections
        .filter(({ items }) => items.length > 0)
        .map((section) => ({ ...section, data: chunk(section.items, columnCount) }));

    function renderRow({ item: rowItems }) {
        return (
            <View style={styles.row}>
                {rowItems.map((item) => (
                    <View key={item.id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
                        {renderCard(item)}
                    </View>
                ))}
            </View>
        );
    }

    return (
        <Screen hasSidebar={hasSidebar}>
            <SectionList
                sections={rowSections}
                renderItem={renderRow}
                renderSectionHeader={renderSectionHeader}
                stickySectionHeadersEnabled={false}
                contentContainerStyle={contentStyle}
                refreshControl={<PullToRefresh onRefresh={query.refetch} />}
                ListHeaderComponent={
                    <View style={styles.header}>
                        {header}
                        <StaleDataBanner query={query} />
                    </View>
                }
                ListEmptyComponent={
                    query.data ? (
                        emptyState
                    ) : (
                        <QueryPlaceholder
                            query={query}
                            rowHeights={[cardHeight, cardHeight]}
                            columnCount={columnCount}
                        />
                    )
                }
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: { gap: 6, marginBottom: SPACING.gap },
    sectionLabel: { minHeight: 32, marginTop: 4, marginBottom: SPACING.gap },
    row: { flexDirection: 'row', marginHorizontal: -SPACING.gap / 2, marginBottom: SPACING.gap },
    cell: { paddingHorizontal: SPACING.gap / 2 },
});
