import { Pressable, StyleSheet } from 'react-native';
import { useLongPressHandlers } from '../../hooks/useLongPressHandlers';
import { useTapHandlers } from '../../hooks/useTapHandlers';
import { getSecondaryActionProps } from './getSecondaryActionProps';

export default function TileButton({ onTap, onLongPress, isMotionReduced, style, ...pressableProps }) {
    const tapHandlers = useTapHandlers(onTap);
    const longPressHandlers = useLongPressHandlers(onLongPress);
    return (
        <Pressable
            role="button"
            {...tapHandlers}
            {...longPressHandlers}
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
