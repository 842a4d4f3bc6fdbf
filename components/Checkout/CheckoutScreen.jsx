import { useLocations } from '../../hooks/useLocations';
import { navigateToTab } from '../../services/navigation';
import DetailScreen from '../DetailScreen';
import MissingItemScreen from '../MissingItemScreen';
import { CHECKOUT_WIDTH_PX } from './CheckoutLayout';
import LicenseOffer from './LicenseOffer';

// The license can be bought on another device while this screen is open.
const POLL_INTERVAL_MS = 5000;

export default function CheckoutScreen({ locationId }) {
    const findLocation = (locations) => locations?.find(({ id }) => id === locationId);
    const query = useLocations({
        refetchInterval: ({ state }) => (findLocation(state.data) ? POLL_INTERVAL_MS : false),
    });
    const location = findLocation(query.data);

    if (!location) return <MissingItemScreen query={query} title="Location" backHref="/locations" />;
    return (
        <DetailScreen
            title="License"
            subtitle={location.name}
            backHref="/locations"
            maxWidth={CHECKOUT_WIDTH_PX}
        >
            <LicenseOffer key={location.id} location={location} onDone={() => navigateToTab('/locations')} />
        </DetailScreen>
    );
}
