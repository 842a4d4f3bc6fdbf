import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/tokens';
import { useFormFactor } from '../../hooks/useFormFactor';
import FormScrollView from '../FormScrollView';

export const CHECKOUT_WIDTH_PX = 860;

/** `card` is above `children` on a phone, and beside them on a wide screen. */
export default function CheckoutLayout({ card, children }) {
    const { isWide } = useFormFactor();
    return (
        <FormScrollView maxWidth={CHECKOUT_WIDTH_PX}>
            <View style={isWide ? styles.row : styles.column}>
                <View style={[styles.card, isWide && styles.half]}>{card}</View>
                <View style={[styles.details, isWide && styles.half]}>{children}</View>
            </View>
        </FormScrollView>
    );
}

const styles = StyleSheet.create({
    column: { flexGrow: 1, gap: SPACING.gap },
    row: { flexDirection: 'row', gap: 36, minHeight: 450, marginVertical: 'auto', paddingBottom: 40 },
    card: { minHeight: 188 },
    details: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.gutter },
    half: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
});
