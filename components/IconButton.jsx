import { StyleSheet } from 'react-native';
import { COLORS, RADII, TOUCH_TARGET_PX } from '../constants/tokens';
import Touchable from './Touchable';

export default function IconButton({
    icon: Icon,
    label,
    variant = 'filled',
    color = COLORS.text,
    backgroundColor = COLORS.fill,
    style,
    ...touchableProps
}) {
    return (
        <Touchable
            aria-label={label}
            style={[styles.button, variant === 'filled' && { backgroundColor }, style]}
            {...touchableProps}
        >
            <Icon size={20} color={color} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: TOUCH_TARGET_PX,
        height: TOUCH_TARGET_PX,
        borderRadius: RADII.capsule,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
