import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/tokens';
import { useFormFactor } from '../hooks/useFormFactor';
import AppText from './AppText';
import IconButton from './IconButton';

/** A sheet's header, body and footer without its frame, so that a wide screen can dock them. */
export default function SheetContent({ title, subtitle, footer, isScrollable = true, onClose, children }) {
    // Above the keyboard of a phone in landscape, a fixed footer would leave no height for the body.
    const isFooterInBody = useFormFactor().isShort && isScrollable;
    return (
        <>
            <View style={styles.header}>
                <View style={styles.textBlock}>
                    <AppText role="heading" variant="title" style={styles.title}>
                        {title}
                    </AppText>
                    {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
                </View>
                <IconButton icon={X} label="Close" onPress={() => onClose()} />
            </View>
            {isScrollable ? (
                <ScrollView
                    alwaysBounceVertical={false}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.body}
                >
                    {children}
                    {isFooterInBody && footer}
                </ScrollView>
            ) : (
                <View style={[styles.body, styles.bodyFixed]}>{children}</View>
            )}
            {footer && !isFooterInBody && <View style={styles.footer}>{footer}</View>}
        </>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: SPACING.gutter,
        paddingTop: 24,
        paddingBottom: 12,
    },
    textBlock: { flex: 1 },
    title: { fontSize: 20, lineHeight: 26 },
    body: { gap: 16, paddingHorizontal: SPACING.gutter, paddingVertical: 4 },
    bodyFixed: { flexGrow: 1, flexShrink: 1 },
    footer: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingTop: 12 },
});
