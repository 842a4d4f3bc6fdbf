import { useEffect, useEffectEvent, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATIONS_MS } from '../constants/tokens';

const DISMISS_DISTANCE_PX = 100;
const DISMISS_VELOCITY_PX_PER_SEC = 600;
const OPEN_TIMING = { duration: DURATIONS_MS.long, easing: Easing.out(Easing.cubic) };
const CLOSE_TIMING = { duration: DURATIONS_MS.short };

/**
 * Animates `progress` from 0 to 1 on mount. `dismiss` and a downward `dragGesture` animate it back and
 * then call `onClose`. A sheet that is still mounted after `onClose` opens again.
 */
export function useSheetTransition(onClose) {
    const progress = useSharedValue(0);
    const dragOffset = useSharedValue(0);
    const [isClosing, setIsClosing] = useState(false);

    const handleClosed = useEffectEvent(() => {
        setIsClosing(false);
        onClose();
    });

    useEffect(() => {
        if (!isClosing) {
            dragOffset.set(0);
            progress.set(withTiming(1, OPEN_TIMING));
            return undefined;
        }
        progress.set(withTiming(0, CLOSE_TIMING));
        const timeoutId = setTimeout(() => handleClosed(), CLOSE_TIMING.duration);
        return () => clearTimeout(timeoutId);
    }, [dragOffset, isClosing, progress]);

    const dragGesture = Gesture.Pan()
        .withTestId('sheet-drag')
        .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
        .onEnd(({ translationY, velocityY }) => {
            if (translationY > DISMISS_DISTANCE_PX || velocityY > DISMISS_VELOCITY_PX_PER_SEC) {
                scheduleOnRN(setIsClosing, true);
            } else {
                dragOffset.set(withTiming(0, CLOSE_TIMING));
            }
        });

    return { progress, dragOffset, dragGesture, dismiss: () => setIsClosing(true) };
}
