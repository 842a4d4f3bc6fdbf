import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { COLORS, SPACING } from '../../constants/tokens';
import { useDismissKey } from '../../hooks/useDismissKey';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useOverlayStore } from '../../stores/overlays';
import Sheet from '../Sheet';
import SheetContent from '../SheetContent';

/** A Sheet that becomes a column beside the canvas when `isDocked`, so that edits stay in view. */
export default function DockableSheet({ isDocked, ...sheetProps }) {
    const { isWide } = useFormFactor();
    const isCovered = useOverlayStore((state) => state.overlays.length > 0);
    useDismissKey(isDocked && !isCovered ? sheetProps.onClose : undefined);

    if (!isDocked) return <Sheet {...sheetProps} />;
    return (
        <SafeAreaView
            role="complementary"
            aria-label={sheetProps.title}
            edges={['top', 'right', 'bottom']}
            style={[styles.dock, !isWide && styles.fullWidth]}
        >
            <KeyboardAvoidingView behavior="padding" style={styles.content}>
                <SheetContent {...sheetProps} />
            </KeyboardAvoidingView>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    dock: {
        width: 360,
        paddingBottom: SPACING.gutter,
        borderLeftWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.sheet,
    },
    fullWidth: { width: '100%' },
    content: { flex: 1 },
});
