import { useLocalSearchParams } from 'expo-router';
import { useLocations } from '../../hooks/useLocations';
import DetailScreen from '../DetailScreen';
import FormScrollView from '../FormScrollView';
import NoLocationState from '../Locations/NoLocationState';
import QueryPlaceholder from '../QueryPlaceholder';
import NewPanelForm from './NewPanelForm';

export default function NewPanelScreen() {
    const { locationId } = useLocalSearchParams();
    const locationsQuery = useLocations();
    const { data: locations } = locationsQuery;

    function renderContent() {
        if (!locations) return <QueryPlaceholder query={locationsQuery} rowHeights={[54, 170, 52]} />;
        if (locations.length === 0) return <NoLocationState />;
        const initialLocation = locations.find(({ id }) => id === locationId) ?? locations[0];
        return <NewPanelForm locations={locations} initialLocationId={initialLocation.id} />;
    }

    return (
        <DetailScreen
            title="New panel"
            subtitle={locations?.length === 1 ? locations[0].name : undefined}
            backHref="/panels"
        >
            <FormScrollView>{renderContent()}</FormScrollView>
        </DetailScreen>
    );
}
