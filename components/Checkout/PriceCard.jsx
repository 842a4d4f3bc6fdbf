import { StyleSheet, View } from 'react-native';
import { COLORS, FONTS, RADII, SPACING } from '../../constants/tokens';
import { useFormFactor } from '../../hooks/useFormFactor';
import AppText from '../AppText';
import Card from '../Card';
import GradientFill from '../GradientFill';
import ConnectorChip from '../Locations/ConnectorChip';
import Logo from '../Logo';
import Skeleton from '../Skeleton';

const GRADIENT_COLORS = [`${COLORS.glow}80`, `${COLORS.glow}2E`, `${COLORS.glow}00`];

function Price({ query }) {
    if (query.isPending) return <Skeleton style={styles.skeleton} />;
    return (
        <View style={styles.priceRow}>
            <AppText style={styles.price}>{query.data ?? 'One year'}</AppText>
            {query.data && <AppText color={COLORS.textSecondary}>/ year</AppText>}
        </View>
    );
}

export default function PriceCard({ location, priceQuery }) {
    const { isWide } = useFormFactor();
    return (
        <Card style={styles.card}>
            <GradientFill colors={GRADIENT_COLORS} isDiagonal borderRadius={RADII.card - 1} />
            <View style={styles.header}>
                <Logo size={isWide ? 96 : 40} />
                <ConnectorChip location={location} />
            </View>
            <View>
                <Price query={priceQuery} />
                <AppText color={COLORS.textAccent}>One location. Doesn&apos;t renew by itself.</AppText>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {
        flexGrow: 1,
        justifyContent: 'space-between',
        gap: SPACING.gutter,
        padding: 24,
        borderColor: COLORS.accentSoft,
        // A stacking context keeps GradientFill, whose zIndex is negative, above the background color.
        isolation: 'isolate',
    },
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'flex-start',
        justifyContent: 'space-between',
        gap: SPACING.gap,
    },
    priceRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
    price: { fontFamily: FONTS.bold, fontSize: 46, lineHeight: 56, letterSpacing: -1.5 },
    skeleton: { width: 170, height: 44, marginVertical: 6, borderRadius: RADII.control },
});
