import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { MAX_WIDTHS_PX, SPACING } from '../../constants/tokens';
import { sortByPosition } from '../../utils/gridPacking';
import EmptyState from '../EmptyState';
import TileListRow from './TileListRow';

/** The tiles in reading order. Reordering them repacks the grid. */
export default function TileList({ draft, palette, bottomPadding, selectedTileId, handlers }) {
    const tiles = useMemo(() => sortByPosition(draft.tiles), [draft.tiles]);
    if (tiles.length === 0) {
        return (
            <EmptyState
                icon={LayoutGrid}
                title="No tiles yet"
                message="Add a tile, and it appears here."
                color={palette.text}
                secondaryColor={palette.secondaryText}
                iconColor={palette.text}
            />
        );
    }
    return (
        <ReorderableList
            testID="tile-list"
            data={tiles}
            keyExtractor={(tile) => tile.id}
            contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
            onReorder={({ from, to }) => handlers.onReorder(from, to)}
            renderItem={({ item: tile }) => (
                <TileListRow
                    tile={tile}
                    isSelected={tile.id === selectedTileId}
                    onPress={handlers.onEditTile}
                    onCommand={handlers.onCommand}
                />
            )}
        />
    );
}

const styles = StyleSheet.create({
    content: {
        width: '100%',
        maxWidth: MAX_WIDTHS_PX.page,
        alignSelf: 'center',
        paddingTop: 8,
        paddingHorizontal: SPACING.gutter,
    },
});
