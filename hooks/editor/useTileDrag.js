import { useCallback, useEffect, useState } from 'react';
import { useFrameCallback, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATIONS_MS } from '../../constants/tokens';
import { triggerHaptic } from '../../services/haptics';
import { getDropArea, getEdgeScrollVelocity } from '../../utils/editor/dragGeometry';
import { useTileGesture } from './useTileGesture';

const ORIGIN = { x: 0, y: 0 };

/**
 * Moves and resizes tiles on the UI thread. React renders only when the drop area changes.
 *
 * @param {object} options
 * @param {object[]} options.targets Each tile's `{id, x, y, w, h, frame}`.
 * @param {{x: object, y: object}} options.scroll The `useScrollAxis` controller of each axis.
 * @returns The gesture for the grid, the current `drag` (`{mode, target, area}` or null), and `offset`,
 *     a shared value with the distance in pixels that the drag has covered on the grid.
 */
export function useTileDrag({ targets, selectedTileId, metrics, scroll, onDrop }) {
    const [drag, setDrag] = useState(null);
    const session = useSharedValue(null);
    const translation = useSharedValue(ORIGIN);
    const offset = useSharedValue(ORIGIN);

    const showPreview = useCallback((nextDrag, haptic) => {
        triggerHaptic(haptic);
        setDrag(nextDrag);
    }, []);

    const updateOffset = useCallback(() => {
        'worklet';
        const { mode, target, area, startScroll } = session.get();
        offset.set({
            x: translation.get().x + scroll.x.offset.get() - startScroll.x,
            y: translation.get().y + scroll.y.offset.get() - startScroll.y,
        });
        const nextArea = getDropArea({ mode, target }, offset.get(), metrics);
        if (['x', 'y', 'w', 'h'].every((field) => nextArea[field] === area[field])) return;
        session.set({ ...session.get(), area: nextArea });
        scheduleOnRN(showPreview, { mode, target, area: nextArea }, 'selection');
    }, [session, translation, offset, scroll, metrics, showPreview]);

    const scrollAtEdges = useCallback(
        ({ timeSincePreviousFrame }) => {
            'worklet';
            if (!session.get()) return;
            for (const axis of ['x', 'y']) {
                const distance = translation.get()[axis];
                const position = session.get().startPosition[axis] + distance;
                const velocity = getEdgeScrollVelocity(position, distance, scroll[axis].viewportLength);
                scroll[axis].scrollBy(velocity * (timeSincePreviousFrame ?? 0));
            }
            updateOffset();
        },
        [session, translation, scroll, updateOffset],
    );
    const frameLoop = useFrameCallback(scrollAtEdges, false);
    const isDragging = drag !== null;
    useEffect(() => frameLoop.setActive(isDragging), [frameLoop, isDragging]);

    const gesture = useTileGesture({
        targets,
        selectedTileId,
        onStart: ({ mode, target, point }) => {
            'worklet';
            const area = getDropArea({ mode, target }, ORIGIN, metrics);
            const startScroll = { x: scroll.x.offset.get(), y: scroll.y.offset.get() };
            const startPosition = {
                x: scroll.x.getViewportPosition(point.x),
                y: scroll.y.getViewportPosition(point.y),
            };
            translation.set(ORIGIN);
            offset.set({ ...ORIGIN });
            session.set({ mode, target, area, startScroll, startPosition });
            scheduleOnRN(showPreview, { mode, target, area }, 'medium');
        },
        onMove: (nextTranslation) => {
            'worklet';
            translation.set(nextTranslation);
            updateOffset();
        },
        onEnd: (isReleased) => {
            'worklet';
            const { target, area } = session.get();
            session.set(null);
            if (isReleased) scheduleOnRN(onDrop, target.id, area);
            const { x, y, w, h } = isReleased ? area : target;
            const finalOffset = {
                x: (x + w - target.x - target.w) * (metrics.cellWidth + metrics.gap),
                y: (y + h - target.y - target.h) * (metrics.cellHeight + metrics.gap),
            };
            offset.set(
                withTiming(finalOffset, { duration: DURATIONS_MS.short }, (isFinished) => {
                    if (isFinished) scheduleOnRN(setDrag, null);
                }),
            );
        },
    });

    return { gesture, drag, offset };
}
