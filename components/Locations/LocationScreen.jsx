import { useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useLocations } from '../../hooks/useLocations';
import { useRefetchWhileFocused } from '../../hooks/useRefetchWhileFocused';
import { useServerTime } from '../../hooks/useServerTime';
import { getLocationCaption } from '../../utils/connectorStatus';
import DetailScreen from '../DetailScreen';
import IconButton from '../IconButton';
import MissingItemScreen from '../MissingItemScreen';
import LocationDeviceList from './LocationDeviceList';
import LocationSheets from './LocationSheets';

export default function LocationScreen() {
    const { id } = useLocalSearchParams();
    const locationsQuery = useLocations();
    useRefetchWhileFocused(locationsQuery);
    const nowMs = useServerTime();
    const [sheet, setSheet] = useState(null);
    const location = locationsQuery.data?.find((candidate) => candidate.id === id);

    if (!location) return <MissingItemScreen query={locationsQuery} title="Location" backHref="/locations" />;
    return (
        <DetailScreen
            title={location.name}
            subtitle={getLocationCaption(location, nowMs)}
            backHref="/locations"
            actions={
                <IconButton
                    icon={Ellipsis}
                    label="Location options"
                    onPress={() => setSheet({ type: 'menu', location })}
                />
            }
        >
            <LocationDeviceList location={location} />
            {sheet && <LocationSheets sheet={sheet} onChange={setSheet} />}
        </DetailScreen>
    );
}
