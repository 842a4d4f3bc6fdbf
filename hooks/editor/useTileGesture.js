import { Gesture, PointerType } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { findDragTarget } from '../../utils/editor/dragGeometry';

const HOLD_DURATION_MS = 220;
// Less than the distance at which a scroll view claims the touch.
const DRAG_THRESHOLD_PX = 6;

/**
 * Returns one gesture for the whole grid. A touch lifts a tile after a hold, so that a swipe still
 * scrolls. A mouse, the selected tile and its resize handle drag at once.
 * The three callbacks must be worklets.
 */
export function useTileGesture({ targets, selectedTileId, onStart, onMove, onEnd }) {
    const press = useSharedValue(null);

    function createPan(isImmediate) {
        return Gesture.Pan()
            .maxPointers(1)
            .onTouchesDown((event, stateManager) => {
                'worklet';
                if (event.numberOfTouches > 1) return;
                const [point] = event.changedTouches;
                const hit = findDragTarget(targets, selectedTileId, point);
                const needsHold =
                    event.pointerType !== PointerType.MOUSE && hit?.target.id !== selectedTileId;
                press.set(hit && { ...hit, point });
                if (!hit || (isImmediate && needsHold)) stateManager.fail();
            })
            .onStart(() => {
                'worklet';
                // iOS starts the hold timer after onTouchesDown, so a gesture that failed there can activate.
                if (press.get()) onStart(press.get());
            })
            .onUpdate(({ absoluteX, absoluteY }) => {
                'worklet';
                if (!press.get()) return;
                const { point } = press.get();
                onMove({ x: absoluteX - point.absoluteX, y: absoluteY - point.absoluteY });
            })
            .onEnd((_event, isReleased) => {
                'worklet';
                if (press.get()) onEnd(isReleased);
            });
    }

    const holdPan = createPan(false).activateAfterLongPress(HOLD_DURATION_MS).withTestId('tile-hold');
    const immediatePan = createPan(true).minDistance(DRAG_THRESHOLD_PX);
    return Gesture.Race(immediatePan, holdPan);
}
