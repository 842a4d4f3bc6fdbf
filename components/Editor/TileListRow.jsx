import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../constants/tokens';
import { useTileSubject } from '../../hooks/editor/useTileSubject';
import { TILE_ACCESSIBILITY_ACTIONS } from '../../utils/editor/commands';
import { describeTile, joinStateText } from '../../utils/tiles/describeTile';
import ListRow from '../ListRow';
import ReorderHandle from '../ReorderHandle';
import TileIconDisc from './TileIconDisc';

function TileListRow({ tile, isSelected, onPress, onCommand }) {
    const { label, stateText, iconId } = describeTile(tile, useTileSubject(tile));

    return (
        <View style={[styles.row, isSelected && styles.rowSelected]}>
            <ListRow
                leading={<TileIconDisc iconId={iconId} />}
                title={label}
                subtitle={joinStateText(`${tile.w} × ${tile.h}`, stateText, tile.pinLength && 'PIN')}
                accessibilityActions={TILE_ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={(event) => onCommand(event.nativeEvent.actionName, tile)}
                onPress={() => onPress(tile)}
                style={styles.content}
            />
            <ReorderHandle />
        </View>
    );
}

export default memo(TileListRow, isEqual);

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        marginBottom: 8,
        paddingLeft: 14,
        borderRadius: RADII.card,
        borderWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.card,
    },
    rowSelected: { borderColor: COLORS.selection },
    content: { flex: 1 },
});
