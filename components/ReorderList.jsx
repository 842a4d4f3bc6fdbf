import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { Pressable, StyleSheet, View } from 'react-native';
import ReorderableList, { reorderItems, useReorderableDrag } from 'react-native-reorderable-list';
import { COLORS, TOUCH_TARGET_PX } from '../constants/tokens';
import { triggerHaptic } from '../services/haptics';
import Card from './Card';
import IconButton from './IconButton';
import ListRow from './ListRow';

function ReorderRow({ rowProps, isFirst, isLast, onMove }) {
    const startDrag = useReorderableDrag();

    function handleGrab() {
        triggerHaptic('medium');
        startDrag();
    }

    return (
        <View style={styles.cell}>
            <Card style={styles.card}>
                <Pressable
                    aria-hidden
                    tabIndex={-1}
                    testID={`drag-handle-${rowProps.title}`}
                    onPressIn={handleGrab}
                    style={styles.handle}
                >
                    <GripVertical size={20} color={COLORS.textSecondary} />
                </Pressable>
                <ListRow style={styles.row} {...rowProps} />
                <IconButton
                    icon={ChevronUp}
                    label={`Move ${rowProps.title} up`}
                    variant="plain"
                    disabled={isFirst}
                    onPress={() => onMove(-1)}
                />
                <IconButton
                    icon={ChevronDown}
                    label={`Move ${rowProps.title} down`}
                    variant="plain"
                    disabled={isLast}
                    onPress={() => onMove(1)}
                />
            </Card>
        </View>
    );
}

/** A list reordered by its drag handles or its arrow buttons. `getRowProps(item)` gives ListRow props. */
export default function ReorderList({ items, getRowProps, onChange }) {
    const moveItem = ({ from, to }) => onChange(reorderItems(items, from, to));
    return (
        <ReorderableList
            data={items}
            keyExtractor={({ id }) => id}
            onReorder={moveItem}
            renderItem={({ item, index }) => (
                <ReorderRow
                    rowProps={getRowProps(item)}
                    isFirst={index === 0}
                    isLast={index === items.length - 1}
                    onMove={(offset) => moveItem({ from: index, to: index + offset })}
                />
            )}
        />
    );
}

const styles = StyleSheet.create({
    cell: { paddingBottom: 8 },
    card: { flexDirection: 'row', alignItems: 'center', padding: 0 },
    // touchAction keeps a browser from scrolling the list during a drag.
    handle: {
        width: TOUCH_TARGET_PX,
        alignSelf: 'stretch',
        alignItems: 'center',
        justifyContent: 'center',
        touchAction: 'none',
    },
    row: { flex: 1 },
});
