import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with the app's hovered, pressed and disabled feedback. */
export default function Touchable({ role = 'button', disabled = false, onPress, style, ...pressableProps }) {
    // On the web, Pressable handles the Space key only for the button role.
    function handleKeyDown(event) {
        if (event.key !== ' ' || role === 'button' || disabled) return;
        event.preventDefault();
        onPress(event);
    }

    return (
        <Pressable
            role={role}
            onPress={onPress}
            onKeyDown={handleKeyDown}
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
