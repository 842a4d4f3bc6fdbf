import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
    COLORS,
    MAX_WIDTHS_PX,
    RADII,
    SHADOWS,
    SPACING,
    TAB_BAR_CLEARANCE_PX,
    TONE_COLORS,
} from '../../constants/tokens';
import { useOverlayStore } from '../../stores/overlays';
import { hideToast, useToastStore } from '../../stores/toast';
import AppText from '../AppText';
import Button from '../Button';
import FadeIn from '../FadeIn';
import IconDisc from '../IconDisc';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
const TONE_ICONS = { success: Check, warning: TriangleAlert, error: TriangleAlert };

function Toast({ toast }) {
    const { title, message, action, tone = 'accent', icon: Icon = TONE_ICONS[tone] ?? Info } = toast;

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
        const timeoutId = setTimeout(hideToast, message || action ? LONG_DURATION_MS : SHORT_DURATION_MS);
        return () => clearTimeout(timeoutId);
    }, [title, message, action]);

    function handleActionPress() {
        hideToast();
        action.onPress();
    }

    return (
        <FadeIn offsetPx={12} style={[styles.toast, !action && styles.toastPassive]}>
            <IconDisc size={34}>
                <Icon size={17} color={TONE_COLORS[tone]} />
            </IconDisc>
            <View style={styles.textBlock}>
                <AppText variant="label">{title}</AppText>
                {message && <AppText variant="caption">{message}</AppText>}
            </View>
            {action && (
                <Button label={action.label} variant="plain" size="small" onPress={handleActionPress} />
            )}
        </FadeIn>
    );
}

export default function ToastHost() {
    const toast = useToastStore((state) => state.toast);
    const hasOverlay = useOverlayStore((state) => state.overlays.length > 0);
    const insets = useSafeAreaInsets();
    // A sheet or the keyboard occupies the bottom of the screen.
    const position =
        hasOverlay || Keyboard.isVisible()
            ? { top: insets.top + SPACING.gap }
            : { bottom: insets.bottom + TAB_BAR_CLEARANCE_PX };
    return (
        <View role="status" style={[styles.host, position]}>
            {toast && <Toast key={toast.id} toast={toast} />}
        </View>
    );
}

const styles = StyleSheet.create({
    host: {
        position: 'absolute',
        left: 16,
        right: 16,
        flexDirection: 'row',
        justifyContent: 'center',
        pointerEvents: 'box-none',
    },
    toast: {
        flexDirection: 'row',
        alignItems: 'center',
        flexShrink: 1,
        gap: SPACING.gap,
        maxWidth: MAX_WIDTHS_PX.sheet,
        minHeight: 54,
        paddingLeft: 10,
        borderRadius: RADII.sheet,
        borderWidth: 1,
        borderColor: COLORS.borderStrong,
        backgroundColor: COLORS.dialog,
        boxShadow: SHADOWS.floating,
    },
    toastPassive: { paddingRight: 20, pointerEvents: 'none' },
    textBlock: { flexShrink: 1, paddingVertical: 10 },
});
