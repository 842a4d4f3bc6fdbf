import { StyleSheet, View } from 'react-native';
import { MAX_WIDTHS_PX, SPACING } from '../constants/tokens';
import { useFormFactor } from '../hooks/useFormFactor';
import DetailScreen from './DetailScreen';
import FormScrollView from './FormScrollView';

/** A form (`children`) below its live `preview`, or beside it in landscape. */
export default function PreviewFormScreen({ preview, children, ...screenProps }) {
    const { hasSidebar: isSideBySide } = useFormFactor();
    const maxWidth = isSideBySide ? MAX_WIDTHS_PX.widePage : MAX_WIDTHS_PX.page;
    return (
        <DetailScreen maxWidth={maxWidth} {...screenProps}>
            <FormScrollView maxWidth={maxWidth}>
                <View style={[styles.stack, isSideBySide && styles.columns]}>
                    <View style={isSideBySide && styles.previewColumn}>{preview}</View>
                    <View style={[styles.stack, isSideBySide && styles.formColumn]}>{children}</View>
                </View>
            </FormScrollView>
        </DetailScreen>
    );
}

const styles = StyleSheet.create({
    stack: { gap: SPACING.gutter },
    columns: { flexDirection: 'row', gap: 28 },
    previewColumn: { flex: 3 },
    formColumn: { flex: 2 },
});
