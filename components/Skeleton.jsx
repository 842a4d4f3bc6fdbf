import { useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { HAS_NATIVE_DRIVER } from '../constants/animation';
import { COLORS, RADII } from '../constants/tokens';
import { useReducedMotion } from '../hooks/useReducedMotion';

const PULSE_DURATION_MS = 800;

/** A pulsing block in the shape of the content that is loading. */
export default function Skeleton({ style }) {
    const [opacity] = useState(() => new Animated.Value(1));
    const isMotionReduced = useReducedMotion();

    useEffect(() => {
        if (isMotionReduced) return undefined;
        const fadeTo = (toValue) =>
            Animated.timing(opacity, {
                toValue,
                duration: PULSE_DURATION_MS,
                useNativeDriver: HAS_NATIVE_DRIVER,
            });
        const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
        pulse.start();
        return () => pulse.stop();
    }, [isMotionReduced, opacity]);

    return <Animated.View aria-hidden style={[styles.block, style, { opacity }]} />;
}

const styles = StyleSheet.create({
    block: { borderRadius: RADII.card, backgroundColor: COLORS.fill },
});
