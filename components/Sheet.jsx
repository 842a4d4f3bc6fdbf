import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, MAX_WIDTHS_PX, RADII, SPACING } from '../constants/tokens';
import { useFormFactor } from '../hooks/useFormFactor';
import { useSheetTransition } from '../hooks/useSheetTransition';
import Backdrop from './Overlays/Backdrop';
import Overlay from './Overlays/Overlay';
import SheetContent from './SheetContent';

const DIALOG_TRAVEL_PX = 24;

/**
 * A bottom sheet, or a centered dialog on wide screens. It is open while mounted.
 * `revealsScreen` keeps the screen behind it visible, for a live preview.
 */
export default function Sheet({ isTall = false, revealsScreen = false, onClose, ...contentProps }) {
    const { height, isWide, isShort } = useFormFactor();
    const insets = useSafeAreaInsets();
    const { progress, dragOffset, dragGesture, dismiss } = useSheetTransition(onClose);
    const travelPx = isWide ? DIALOG_TRAVEL_PX : height;

    const backdropStyle = useAnimatedStyle(() => ({ opacity: revealsScreen ? 0 : progress.get() }));
    const transitionStyle = useAnimatedStyle(() => ({
        opacity: isWide ? progress.get() : 1,
        transform: [{ translateY: (1 - progress.get()) * travelPx + dragOffset.get() }],
    }));

    return (
        <Overlay onDismiss={dismiss}>
            <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
                <Backdrop onPress={dismiss} />
            </Animated.View>
            <View
                style={[
                    styles.container,
                    isWide && styles.containerWide,
                    isWide && isShort && styles.containerShort,
                    { marginTop: insets.top },
                ]}
            >
                <Animated.View
                    role="dialog"
                    aria-modal
                    aria-label={contentProps.title}
                    style={[
                        styles.frame,
                        isWide ? styles.dialog : [styles.sheet, { paddingBottom: insets.bottom + 16 }],
                        isTall && styles.frameTall,
                        revealsScreen && !isWide && { maxHeight: height * 0.6 },
                        transitionStyle,
                    ]}
                >
                    <SheetContent onClose={dismiss} {...contentProps} />
                    {!isWide && (
                        <View style={styles.dragArea}>
                            <GestureDetector gesture={dragGesture}>
                                <View aria-hidden collapsable={false} style={styles.handleTarget}>
                                    <View style={styles.handle} />
                                </View>
                            </GestureDetector>
                        </View>
                    )}
                </Animated.View>
            </View>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, justifyContent: 'flex-end', paddingTop: 24, pointerEvents: 'box-none' },
    containerWide: { alignItems: 'center', justifyContent: 'center', paddingBottom: 24 },
    containerShort: { paddingTop: 8, paddingBottom: 8 },
    frame: {
        flexShrink: 1,
        width: '100%',
        borderWidth: 1,
        borderColor: COLORS.border,
        borderRadius: RADII.sheet,
        backgroundColor: COLORS.sheet,
    },
    frameTall: { height: 720 },
    sheet: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
    dialog: { maxWidth: MAX_WIDTHS_PX.sheet, paddingBottom: SPACING.gutter },
    // Covers the handle and the title, and stops short of the Close button.
    dragArea: { position: 'absolute', top: 0, left: 72, right: 72, height: 60 },
    handleTarget: { flex: 1, alignItems: 'center', paddingTop: 10 },
    handle: { width: 36, height: 4, borderRadius: RADII.capsule, backgroundColor: COLORS.borderStrong },
});
