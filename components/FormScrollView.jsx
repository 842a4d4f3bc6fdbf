import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_WIDTHS_PX, SPACING } from '../constants/tokens';

/** The scrolling body of a form screen: a centered column that stays clear of the keyboard. */
export default function FormScrollView({ maxWidth = MAX_WIDTHS_PX.page, children }) {
    const paddingBottom = useSafeAreaInsets().bottom + SPACING.gutter;
    return (
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
            <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, { maxWidth, paddingBottom }]}
            >
                {children}
            </ScrollView>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1 },
    content: {
        flexGrow: 1,
        alignSelf: 'center',
        width: '100%',
        gap: SPACING.gutter,
        paddingHorizontal: SPACING.gutter,
    },
});
