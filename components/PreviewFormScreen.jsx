import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_WIDTHS_PX, SPACING } from '../constants/tokens';
import { useFormFactor } from '../hooks/useFormFactor';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import DetailScreen from './DetailScreen';

/**
 * A form (`children`) that scrolls below its live `preview`, or beside it in landscape. The preview
 * scrolls with the form only where the screen is too short for both.
 */
export default function PreviewFormScreen({ preview, children, ...screenProps }) {
    const { isShort, isWide, hasSidebar: isSideBySide } = useFormFactor();
    const isKeyboardVisible = useIsKeyboardVisible();
    const paddingBottom = useSafeAreaInsets().bottom + SPACING.gutter;
    const maxWidth = isSideBySide ? MAX_WIDTHS_PX.widePage : MAX_WIDTHS_PX.page;
    const isPinned = isSideBySide || !isShort;

    return (
        <DetailScreen maxWidth={maxWidth} {...screenProps}>
            <KeyboardAvoidingView
                behavior="padding"
                style={[styles.body, isSideBySide && styles.columns, { maxWidth }]}
            >
                {isPinned && (isWide || !isKeyboardVisible) && (
                    <View style={isSideBySide ? styles.previewColumn : styles.previewRow}>{preview}</View>
                )}
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    style={styles.form}
                    contentContainerStyle={[styles.fields, { paddingBottom }]}
                >
                    {!isPinned && preview}
                    {children}
                </ScrollView>
            </KeyboardAvoidingView>
        </DetailScreen>
    );
}

const styles = StyleSheet.create({
    body: { flex: 1, alignSelf: 'center', width: '100%' },
    columns: { flexDirection: 'row' },
    previewRow: { paddingHorizontal: SPACING.gutter, paddingBottom: 14 },
    previewColumn: { width: '56%', paddingLeft: SPACING.gutter, paddingRight: 8 },
    form: { flex: 1 },
    fields: { flexGrow: 1, gap: SPACING.gutter, paddingTop: 6, paddingHorizontal: SPACING.gutter },
});
