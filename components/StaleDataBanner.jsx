import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useIsOnline } from '../hooks/useIsOnline';
import { getErrorMessage } from '../utils/errorMessages';
import Banner from './Banner';

/** Says why the data of `query` on screen may be out of date. Renders nothing while it is current. */
export default function StaleDataBanner({ query }) {
    const isOnline = useIsOnline();
    if (!query.data) return null;
    if (!isOnline)
        return <Banner tone="error" icon={WifiOff} message="Offline — showing what was last loaded" />;
    if (!query.error) return null;
    return (
        <Banner
            icon={CloudOff}
            message={getErrorMessage(query.error)}
            action={{ label: 'Try again', isLoading: query.isFetching, onPress: query.refetch }}
        />
    );
}
