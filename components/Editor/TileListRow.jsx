import isEqual from 'lodash/isEqual';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { COLORS, RADII, TOUCH_TARGET_PX } from '../../constants/tokens';
import { useTileSubject } from '../../hooks/editor/useTileSubject';
import { triggerHaptic } from '../../services/haptics';
import { TILE_ACCESSIBILITY_ACTIONS } from '../../utils/editor/commands';
import { describeTile, joinStateText } from '../../utils/tiles/describeTile';
import ListRow from '../ListRow';
import TileIconDisc from './TileIconDisc';

function TileListRow({ tile, isSelected, onPress, onCommand }) {
    const startDrag = useReorderableDrag();
    const { label, stateText, iconId } = describeTile(tile, useTileSubject(tile));

    function handlePressHandle() {
        triggerHaptic('medium');
        startDrag();
    }

    return (
        <View style={[styles.row, isSelected && styles.rowSelected]}>
            <View style={styles.content}>
                <ListRow
                    leading={<TileIconDisc iconId={iconId} />}
                    title={label}
                    subtitle={joinStateText(`${tile.w} × ${tile.h}`, stateText, tile.pinLength && 'PIN')}
                    accessibilityActions={TILE_ACCESSIBILITY_ACTIONS}
                    onAccessibilityAction={(event) => onCommand(event.nativeEvent.actionName, tile)}
                    onPress={() => onPress(tile)}
                />
            </View>
            <Pressable
                testID="reorder-handle"
                accessible={false}
                tabIndex={-1}
                onPressIn={handlePressHandle}
                style={styles.handle}
            >
                <GripVertical size={22} color={COLORS.textSecondary} />
            </Pressable>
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
    // Without touchAction, a browser scrolls the list instead of dragging the row.
    handle: {
        width: TOUCH_TARGET_PX + 8,
        alignItems: 'center',
        justifyContent: 'center',
        touchAction: 'none',
    },
});
