import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/tokens';
import Skeleton from '../Skeleton';

const ROW_SPANS = [
    [2, 1],
    [1, 1, 1],
    [1, 2],
];

export default function PanelSkeleton() {
    const { width } = useWindowDimensions();
    const height = Math.min(150, width * 0.28);
    return (
        <View role="progressbar" aria-label="Loading panel" style={styles.grid}>
            {ROW_SPANS.map((spans) => (
                <View key={spans.join()} style={styles.row}>
                    {spans.map((span, index) => (
                        <Skeleton
                            key={index}
                            style={{ height, flexGrow: span, flexBasis: (span - 1) * SPACING.gap }}
                        />
                    ))}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter },
    row: { flexDirection: 'row', gap: SPACING.gap },
});
