import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/tokens';
import { useColumnLayout } from '../hooks/useColumnLayout';

/** `leading` is beside `children` on a wide screen, and above them otherwise. */
export default function ResponsiveColumns({ leading, children }) {
    const { hasTwoColumns } = useColumnLayout();
    const columnStyle = [styles.group, hasTwoColumns && styles.half];
    return (
        <View style={[styles.group, hasTwoColumns && styles.row]}>
            <View style={columnStyle}>{leading}</View>
            <View style={columnStyle}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    group: { gap: SPACING.gutter },
    row: { flexDirection: 'row' },
    half: { flex: 1 },
});
