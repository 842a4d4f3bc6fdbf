import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/tokens';
import { useIsOnline } from '../../hooks/useIsOnline';
import AppText from '../AppText';
import Button from '../Button';
import CheckoutNotice from './CheckoutNotice';

function getNotice({ isConfirming, priceQuery, outcome }, isOnline) {
    if (isConfirming) return { name: 'confirming' };
    if (!isOnline) return { name: 'offline' };
    if (priceQuery.isLoadingError) {
        return { name: 'priceError', action: { label: 'Try again', onPress: priceQuery.refetch } };
    }
    return outcome && outcome !== 'active' ? { name: outcome } : null;
}

export default function PurchaseActions({ checkout, isRenewal }) {
    const { priceQuery, isConfirming, pendingActionName, runAction } = checkout;
    const isOnline = useIsOnline();
    const notice = getNotice(checkout, isOnline);
    return (
        <View style={styles.actions}>
            {notice && <CheckoutNotice {...notice} />}
            {isConfirming ? (
                <View accessible role="progressbar" aria-label="Confirming" style={styles.progress}>
                    <ActivityIndicator aria-hidden color={COLORS.textAccent} />
                    <AppText variant="label">Confirming…</AppText>
                </View>
            ) : (
                <Button
                    label={isRenewal ? 'Renew license' : 'Buy license'}
                    isLoading={pendingActionName === 'buy'}
                    disabled={!isOnline || !priceQuery.data || pendingActionName === 'restore'}
                    onPress={() => runAction('buy')}
                />
            )}
            <Button
                label="Restore purchase"
                variant="plain"
                size="small"
                isLoading={pendingActionName === 'restore' && !isConfirming}
                disabled={!isOnline || isConfirming || pendingActionName === 'buy'}
                onPress={() => runAction('restore')}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    actions: { gap: SPACING.gap },
    progress: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.gap,
        minHeight: 52,
        borderRadius: RADII.capsule,
        backgroundColor: COLORS.accentSoft,
    },
});
