import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { HAS_NATIVE_DRIVER } from '../constants/animation';
import { COLORS, DURATIONS_MS, RADII, TOUCH_TARGET_PX } from '../constants/tokens';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { triggerHaptic } from '../services/haptics';
import Touchable from './Touchable';

const THUMB_TRAVEL_PX = 20;

export default function Toggle({ label, value, disabled = false, onChange }) {
    const offsetPx = value ? THUMB_TRAVEL_PX : 0;
    const [translateX] = useState(() => new Animated.Value(offsetPx));
    const duration = useReducedMotion() ? 0 : DURATIONS_MS.short;

    useEffect(() => {
        Animated.timing(translateX, {
            toValue: offsetPx,
            duration,
            useNativeDriver: HAS_NATIVE_DRIVER,
        }).start();
    }, [duration, offsetPx, translateX]);

    function handlePress() {
        triggerHaptic('light');
        onChange(!value);
    }

    return (
        <Touchable
            role="switch"
            aria-label={label}
            aria-checked={value}
            disabled={disabled}
            onPress={handlePress}
            style={styles.target}
        >
            <View style={[styles.track, value && styles.trackOn]}>
                <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { minHeight: TOUCH_TARGET_PX, justifyContent: 'center', borderRadius: RADII.capsule },
    track: { width: 48, padding: 3, borderRadius: RADII.capsule, backgroundColor: COLORS.fillStrong },
    trackOn: { backgroundColor: COLORS.accent },
    thumb: { width: 22, height: 22, borderRadius: RADII.capsule, backgroundColor: COLORS.white },
});
