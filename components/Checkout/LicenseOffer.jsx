import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState } from 'react';
import { STATUS_COLORS } from '../../constants/tokens';
import { useCheckout } from '../../hooks/useCheckout';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { getLicensedLabel, getLicenseEndMs, getRenewedEndMs } from '../../utils/license';
import Button from '../Button';
import EmptyState from '../EmptyState';
import BenefitList from './BenefitList';
import CheckoutLayout from './CheckoutLayout';
import PriceCard from './PriceCard';
import PurchaseActions from './PurchaseActions';
import PurchaseInstructions from './PurchaseInstructions';

export default function LicenseOffer({ location, onDone }) {
    const checkout = useCheckout(location.purchaseRef, onDone);
    const nowMs = useCurrentMinute();
    const licenseEndMs = getLicenseEndMs(location);
    const [initialLicenseEndMs] = useState(licenseEndMs);
    const isRenewal = licenseEndMs > nowMs;

    // A license that arrives from elsewhere replaces the offer, so that it is not paid for twice.
    if (isRenewal && licenseEndMs > initialLicenseEndMs) {
        return (
            <EmptyState
                icon={BadgeCheck}
                iconColor={STATUS_COLORS.success}
                title="You're all set"
                message={getLicensedLabel(licenseEndMs)}
            >
                <Button label="Back to locations" onPress={onDone} />
            </EmptyState>
        );
    }
    return (
        <CheckoutLayout card={<PriceCard location={location} priceQuery={checkout.priceQuery} />}>
            <BenefitList renewedEndMs={getRenewedEndMs(location, nowMs)} isRenewal={isRenewal} />
            {checkout.priceQuery.data === null ? (
                <PurchaseInstructions />
            ) : (
                <PurchaseActions checkout={checkout} isRenewal={isRenewal} />
            )}
        </CheckoutLayout>
    );
}
