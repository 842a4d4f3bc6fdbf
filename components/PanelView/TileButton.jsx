import { Pressable, StyleSheet } from 'react-native';
import { useTapHandlers } from '../../hooks/useTapHandlers';
import { getSecondaryActionProps } from './getSecondaryActionProps';

// Pressable counts a long press as a tap unless it has an onLongPress handler.
function ignoreLongPress() {}

export default function TileButton({ onTap, onLongPress, isMotionReduced, style, ...pressableProps }) {
    const tapHandlers = useTapHandlers(onTap);
    return (
        <Pressable
            role="button"
            {...tapHandlers}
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
