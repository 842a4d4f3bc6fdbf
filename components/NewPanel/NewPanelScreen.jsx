import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useLocations } from '../../hooks/useLocations';
import DetailScreen from '../DetailScreen';
import FormScrollView from '../FormScrollView';
import NoLocationState from '../Locations/NoLocationState';
import QueryPlaceholder from '../QueryPlaceholder';
import NewPanelForm from './NewPanelForm';

export default function NewPanelScreen() {
    const [locationId, setLocationId] = useState(useLocalSearchParams().locationId);
    const locationsQuery = useLocations();
    const { data: locations = [] } = locationsQuery;
    const location = locations.find(({ id }) => id === locationId) ?? locations[0];

    if (location)
        return <NewPanelForm locations={locations} location={location} onLocationChange={setLocationId} />;
    return (
        <DetailScreen title="New panel" backHref="/panels">
            <FormScrollView>
                {locationsQuery.data ? (
                    <NoLocationState />
                ) : (
                    <QueryPlaceholder query={locationsQuery} rowHeights={[240, 360]} />
                )}
            </FormScrollView>
        </DetailScreen>
    );
}
