import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { COLORS, TOUCH_TARGET_PX } from '../constants/tokens';
import { triggerHaptic } from '../services/haptics';

/** Drags its row of a ReorderableList. The row must also be movable by keyboard and screen reader. */
export default function ReorderHandle() {
    const startDrag = useReorderableDrag();

    function handlePressIn() {
        triggerHaptic('medium');
        startDrag();
    }

    return (
        <Pressable
            testID="reorder-handle"
            accessible={false}
            tabIndex={-1}
            delayPressIn={0}
            onPressIn={handlePressIn}
            style={styles.handle}
        >
            <GripVertical size={20} color={COLORS.textSecondary} />
        </Pressable>
    );
}

const styles = StyleSheet.create({
    // Without touchAction, a browser scrolls the list instead of dragging the row.
    handle: {
        width: TOUCH_TARGET_PX,
        alignSelf: 'stretch',
        alignItems: 'center',
        justifyContent: 'center',
        touchAction: 'none',
    },
});
