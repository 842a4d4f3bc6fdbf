import { useMemo } from 'react';
import { scrollTo, useAnimatedRef, useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { clampNumber } from '../../utils/editor/dragGeometry';

/**
 * Tracks and drives the grid's Animated.ScrollView for one axis from the UI thread.
 * @param {'x' | 'y'} axis
 * @returns `scrollViewProps` for the scroll view, and a `controller` whose functions are worklets.
 */
export function useScrollAxis(axis, { viewportLength, gridLength, startPadding, endPadding }) {
    const ref = useAnimatedRef();
    const offset = useSharedValue(0);
    const onScroll = useAnimatedScrollHandler((event) => offset.set(event.contentOffset[axis]));

    const controller = useMemo(() => {
        const maxOffset = startPadding + gridLength + endPadding - viewportLength;

        function scrollBy(distance) {
            'worklet';
            if (distance === 0) return;
            const nextOffset = clampNumber(offset.get() + distance, 0, maxOffset);
            offset.set(nextOffset);
            scrollTo(ref, axis === 'x' ? nextOffset : 0, axis === 'y' ? nextOffset : 0, false);
        }

        function getViewportPosition(gridPosition) {
            'worklet';
            return gridPosition + startPadding - offset.get();
        }

        function scrollIntoView(gridPosition, length) {
            'worklet';
            const position = getViewportPosition(gridPosition);
            const endOverflow = Math.max(0, position + length + endPadding - viewportLength);
            scrollBy(Math.min(position - startPadding, endOverflow));
        }

        return { offset, viewportLength, endPadding, scrollBy, getViewportPosition, scrollIntoView };
    }, [axis, ref, offset, viewportLength, gridLength, startPadding, endPadding]);

    return { controller, scrollViewProps: { ref, onScroll, scrollEventThrottle: 16 } };
}
