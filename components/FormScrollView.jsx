import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../constants/tokens';
import { useDetailContentStyle } from '../hooks/useDetailContentStyle';

/** The scrolling body of a form screen: a centered column that stays clear of the keyboard. */
export default function FormScrollView({ maxWidth, children }) {
    const contentStyle = useDetailContentStyle(maxWidth);
    return (
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
            <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[contentStyle, styles.content]}
            >
                {children}
            </ScrollView>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1 },
    content: { gap: SPACING.gutter },
});
