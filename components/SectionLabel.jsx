import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/tokens';
import AppText from './AppText';

export default function SectionLabel({ trailing, style, children }) {
    return (
        <View style={[styles.row, style]}>
            <AppText role="heading" aria-level={2} variant="section" numberOfLines={2} style={styles.label}>
                {children}
            </AppText>
            {trailing}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
    label: { flex: 1 },
});
