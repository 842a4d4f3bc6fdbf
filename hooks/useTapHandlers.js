import { useRef } from 'react';

const MAX_TAP_DISTANCE_PX = 12;

/** Returns Pressable props that ignore swipes. `onPress` alone fires on any release inside the view. */
export function useTapHandlers(onTap) {
    const pressRef = useRef(null);

    function handlePressIn({ nativeEvent: { pageX, pageY } }) {
        pressRef.current = { pageX, pageY, isSwipe: false };
    }

    function trackMovement({ nativeEvent: { pageX, pageY } }) {
        const press = pressRef.current;
        // A key press has no coordinates, so its distance is NaN.
        if (press && Math.hypot(pageX - press.pageX, pageY - press.pageY) > MAX_TAP_DISTANCE_PX) {
            press.isSwipe = true;
        }
    }

    function handlePress(event) {
        // A screen reader's press has no preceding onPressIn.
        const press = pressRef.current;
        if (press) trackMovement(event);
        pressRef.current = null;
        if (!press?.isSwipe) onTap();
    }

    return {
        // With react-native-web's default of 50 ms, a quick swipe calls onPressIn at its release position.
        delayPressIn: 0,
        onPressIn: handlePressIn,
        onPressMove: trackMovement,
        onPress: handlePress,
    };
}
