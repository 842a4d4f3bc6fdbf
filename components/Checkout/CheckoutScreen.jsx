import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { StyleSheet } from 'react-native';
import { useLocations } from '../../hooks/useLocations';
import { navigateToTab } from '../../services/navigation';
import Button from '../Button';
import EmptyState from '../EmptyState';
import ErrorState from '../ErrorState';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';
import Skeleton from '../Skeleton';
import CheckoutLayout from './CheckoutLayout';
import LicenseOffer from './LicenseOffer';

// The license can be bought on another device while this screen is open.
const POLL_INTERVAL_MS = 5000;

function openLocations() {
    navigateToTab('/locations');
}

function MissingLocation({ query }) {
    if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
    if (!query.isFetchedAfterMount) {
        return (
            <CheckoutLayout card={<Skeleton style={styles.cardSkeleton} />}>
                <Skeleton style={styles.listSkeleton} />
            </CheckoutLayout>
        );
    }
    return (
        <EmptyState
            icon={MapPinOff}
            title="Location not found"
            message="It was removed, or it belongs to a different account."
        >
            <Button label="Back to locations" variant="secondary" onPress={openLocations} />
        </EmptyState>
    );
}

export default function CheckoutScreen({ locationId }) {
    const query = useLocations({ refetchInterval: POLL_INTERVAL_MS });
    const location = query.data?.find(({ id }) => id === locationId);
    return (
        <Screen>
            <ScreenHeader title="License" subtitle={location?.name} backHref="/locations" />
            {location ? (
                <LicenseOffer key={location.id} location={location} onDone={openLocations} />
            ) : (
                <MissingLocation query={query} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    cardSkeleton: { flexGrow: 1 },
    listSkeleton: { height: 198 },
});
