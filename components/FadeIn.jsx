import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { HAS_NATIVE_DRIVER } from '../constants/animation';
import { DURATIONS_MS } from '../constants/tokens';
import { useReducedMotion } from '../hooks/useReducedMotion';

/** A View that fades in on mount, and rises by `offsetPx` unless motion is reduced. */
export default function FadeIn({ offsetPx = 0, style, ...viewProps }) {
    const [progress] = useState(() => new Animated.Value(0));
    const startOffsetPx = useReducedMotion() ? 0 : offsetPx;

    useEffect(() => {
        Animated.timing(progress, {
            toValue: 1,
            duration: DURATIONS_MS.short,
            useNativeDriver: HAS_NATIVE_DRIVER,
        }).start();
    }, [progress]);

    const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [startOffsetPx, 0] });
    return (
        <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]} {...viewProps} />
    );
}
