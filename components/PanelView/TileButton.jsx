import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { getSecondaryActionProps } from './getSecondaryActionProps';

const MAX_TAP_TRAVEL_PX = 12;

// Pressable counts a long press as a tap unless it has an onLongPress handler.
function ignoreLongPress() {}

/** A Pressable that ignores swipes: its own `onPress` fires on any release inside the tile. */
export default function TileButton({ onTap, onLongPress, isMotionReduced, style, ...pressableProps }) {
    const pressOriginRef = useRef(null);

    function handlePressIn({ nativeEvent: { pageX, pageY } }) {
        pressOriginRef.current = { pageX, pageY };
    }

    function handlePress(event) {
        const origin = pressOriginRef.current;
        pressOriginRef.current = null;
        // A screen reader's press has no origin, and a key press has no coordinates.
        const isSwipe =
            origin &&
            Math.hypot(event.nativeEvent.pageX - origin.pageX, event.nativeEvent.pageY - origin.pageY) >
                MAX_TAP_TRAVEL_PX;
        if (!isSwipe) onTap();
    }

    return (
        <Pressable
            role="button"
            onPressIn={handlePressIn}
            onPress={handlePress}
            onLongPress={onLongPress ?? ignoreLongPress}
            style={({ pressed }) => [style, pressed && (isMotionReduced ? styles.dimmed : styles.scaled)]}
            {...(onLongPress && getSecondaryActionProps('Show details', onLongPress))}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    scaled: { transform: [{ scale: 0.96 }] },
    dimmed: { opacity: 0.7 },
});
