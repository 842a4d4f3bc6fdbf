import MoveDiagonal2 from 'lucide-react-native/icons/move-diagonal-2';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { COLORS, RADII } from '../../../constants/tokens';
import { RESIZE_HANDLE_INSET_PX } from '../../../utils/editor/dragGeometry';

const RING_OFFSET_PX = 5;
const HANDLE_SIZE_PX = 30;

/**
 * Outlines `frame` and draws the resize handle, whose touches `findDragTarget` recognizes. While
 * `isResizing`, the corner follows the shared value `offset`.
 */
export default function SelectionRing({ frame, isResizing, offset }) {
    const { width, height, borderRadius, ...position } = frame;
    const sizeStyle = useAnimatedStyle(() => ({
        width: Math.max(HANDLE_SIZE_PX, width + (isResizing ? offset.get().x : 0)),
        height: Math.max(HANDLE_SIZE_PX, height + (isResizing ? offset.get().y : 0)),
    }));

    return (
        <Animated.View style={[styles.frame, position, sizeStyle]}>
            <View style={[styles.ring, { borderRadius: borderRadius + RING_OFFSET_PX }]} />
            <View testID="resize-handle" style={styles.handle}>
                <MoveDiagonal2 size={16} color={COLORS.ink} strokeWidth={2.4} />
            </View>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    // Reanimated inlines this style on the web, where 'box-none' is not valid.
    frame: { pointerEvents: 'none' },
    ring: {
        position: 'absolute',
        inset: -RING_OFFSET_PX,
        borderWidth: 2,
        borderColor: COLORS.selection,
        pointerEvents: 'none',
    },
    handle: {
        position: 'absolute',
        right: RESIZE_HANDLE_INSET_PX - HANDLE_SIZE_PX / 2,
        bottom: RESIZE_HANDLE_INSET_PX - HANDLE_SIZE_PX / 2,
        width: HANDLE_SIZE_PX,
        height: HANDLE_SIZE_PX,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.capsule,
        backgroundColor: COLORS.selection,
        pointerEvents: 'auto',
    },
});
