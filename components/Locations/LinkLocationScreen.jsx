import { useLocalSearchParams } from 'expo-router';
import { useHubGrant } from '../../hooks/useHubGrant';
import { isTransientError } from '../../utils/errors';
import DetailScreen from '../DetailScreen';
import FormScrollView from '../FormScrollView';
import QueryPlaceholder from '../QueryPlaceholder';
import ConsentFailure from './ConsentFailure';
import HubLocationPicker from './HubLocationPicker';
import ReconnectProgress from './ReconnectProgress';

function GrantStep({ code }) {
    const grantQuery = useHubGrant(code);
    const { data: grant, error } = grantQuery;
    if (error && !isTransientError(error)) return <ConsentFailure reason="expired" />;
    if (!grant) return <QueryPlaceholder query={grantQuery} rowHeights={[134, 52]} />;
    return grant.locationId ? <ReconnectProgress grant={grant} /> : <HubLocationPicker grant={grant} />;
}

/** The hub's consent page returns here with a one-time `code`, or with an `error`. */
export default function LinkLocationScreen() {
    const { code, error } = useLocalSearchParams();
    return (
        <DetailScreen title="Link a location" subtitle="SmartThings" backHref="/locations">
            <FormScrollView>
                {code ? <GrantStep key={code} code={code} /> : <ConsentFailure reason={error} />}
            </FormScrollView>
        </DetailScreen>
    );
}
