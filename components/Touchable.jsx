import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with the app's hovered, pressed and disabled feedback. */
export default function Touchable({ disabled = false, style, ...pressableProps }) {
    return (
        <Pressable
            role="button"
            disabled={disabled}
            style={({ hovered, pressed }) => [
                style,
                hovered && styles.hovered,
                pressed && styles.pressed,
                disabled && styles.disabled,
            ]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    hovered: { opacity: 0.88 },
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.45 },
});
