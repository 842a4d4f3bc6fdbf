import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/tokens';
import { useSessionStore } from '../../stores/session';
import AppText from '../AppText';
import Card from '../Card';
import IconDisc from '../IconDisc';

/** Replaces the purchase buttons on a platform that cannot buy. */
export default function PurchaseInstructions() {
    const email = useSessionStore((state) => state.user?.email);
    return (
        <Card style={styles.card}>
            <View style={styles.header}>
                <IconDisc backgroundColor={COLORS.accentSoft}>
                    <TabletSmartphone size={19} color={COLORS.textAccent} />
                </IconDisc>
                <AppText role="heading" aria-level={2} variant="heading" style={styles.title}>
                    Buy on an iPhone or iPad
                </AppText>
            </View>
            <AppText color={COLORS.textSecondary}>
                Sign in to Tilelight there as <AppText>{email}</AppText> and open Locations. The license works
                on all your screens, and this one updates by itself.
            </AppText>
            <AppText variant="caption">
                No iPhone or iPad? Whoever runs your Tilelight server can add a license for you.
            </AppText>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.gap },
    header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    title: { flex: 1 },
});
