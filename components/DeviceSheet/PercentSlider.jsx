import clamp from 'lodash/clamp';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { COLORS, DURATIONS_MS, RADII } from '../../constants/tokens';
import { useFormFactor } from '../../hooks/useFormFactor';
import { mixColors } from '../../utils/color';
import { getGradientStyle } from '../Tiles/getGradientStyle';
import { getAdjustableProps } from './getAdjustableProps';
import Readout from './Readout';

const TRACK_HEIGHT = 236;
const SHORT_TRACK_HEIGHT = 164;
const STEP_PERCENT = 5;
// Below this, the handle would cross the icon.
const MIN_HANDLE_FILL_HEIGHT = 66;

/**
 * A vertical slider from 0 to 100 that calls `onChange(percent, options)` on release.
 * `idleText` replaces the percentage while it is not being dragged.
 */
export default function PercentSlider({ label, percent, idleText, color, icon: Icon, onChange }) {
    const trackHeight = useFormFactor().isShort ? SHORT_TRACK_HEIGHT : TRACK_HEIGHT;
    const [draggedPercent, setDraggedPercent] = useState(null);
    const fillPercent = useSharedValue(percent);
    const isDragging = draggedPercent !== null;
    const visiblePercent = Math.round(draggedPercent ?? percent);
    const valueText = (!isDragging && idleText) || `${visiblePercent}%`;
    const hasHandle = (visiblePercent / 100) * trackHeight >= MIN_HANDLE_FILL_HEIGHT;
    const gradient = `linear-gradient(${mixColors(color, COLORS.white, 0.35)}, ${color})`;

    useEffect(() => {
        if (!isDragging) fillPercent.set(withTiming(percent, { duration: DURATIONS_MS.medium }));
    }, [fillPercent, isDragging, percent]);

    function followPointer({ y }) {
        'worklet';
        fillPercent.set(Math.min(100, Math.max(0, 100 - (y / trackHeight) * 100)));
        scheduleOnRN(setDraggedPercent, Math.round(fillPercent.get()));
    }

    const gesture = Gesture.Pan()
        .withTestId('percentSlider')
        .minDistance(0)
        .onStart(followPointer)
        .onUpdate(followPointer)
        .onEnd((_event, isReleased) => {
            if (isReleased) scheduleOnRN(onChange, Math.round(fillPercent.get()));
            scheduleOnRN(setDraggedPercent, null);
        });
    const fillStyle = useAnimatedStyle(() => ({
        height: (fillPercent.get() / 100) * trackHeight,
    }));

    function handleStep(stepCount) {
        onChange(clamp(visiblePercent + stepCount * STEP_PERCENT, 0, 100), { isDebounced: true });
    }

    return (
        <View style={styles.slider}>
            <Readout>{valueText}</Readout>
            <GestureDetector gesture={gesture}>
                <View
                    role="slider"
                    aria-label={label}
                    aria-orientation="vertical"
                    aria-valuemin={0}
                    aria-valuemax={100}
                    aria-valuenow={visiblePercent}
                    aria-valuetext={valueText}
                    style={[styles.track, { height: trackHeight }]}
                    {...getAdjustableProps(handleStep)}
                >
                    <View style={styles.icon}>
                        <Icon size={26} color={COLORS.text} />
                    </View>
                    <Animated.View style={[styles.fillClip, fillStyle]}>
                        <View style={[styles.fill, { backgroundColor: color }, getGradientStyle(gradient)]}>
                            {hasHandle && <View style={styles.handle} />}
                        </View>
                        <View style={styles.icon}>
                            <Icon size={26} color={COLORS.ink} />
                        </View>
                    </Animated.View>
                </View>
            </GestureDetector>
        </View>
    );
}

const styles = StyleSheet.create({
    slider: { alignItems: 'center', gap: 10 },
    track: {
        width: 124,
        borderRadius: 36,
        backgroundColor: COLORS.fillStrong,
        overflow: 'hidden',
    },
    fillClip: { position: 'absolute', bottom: 0, width: '100%', overflow: 'hidden' },
    fill: { flex: 1, alignItems: 'center', paddingTop: 12 },
    handle: { width: 48, height: 4, borderRadius: RADII.capsule, backgroundColor: COLORS.white },
    icon: { position: 'absolute', bottom: 20, alignSelf: 'center' },
});
