import { useLocations } from '../../hooks/useLocations';
import DetailScreen from '../DetailScreen';
import MissingItemScreen from '../MissingItemScreen';
import CommandLogList from './CommandLogList';

export default function ActivityScreen({ locationId }) {
    const query = useLocations();
    const location = query.data?.find(({ id }) => id === locationId);

    if (!location) return <MissingItemScreen query={query} title="Location" backHref="/locations" />;
    return (
        <DetailScreen title="Activity" subtitle={location.name} backHref="/locations">
            <CommandLogList locationId={locationId} />
        </DetailScreen>
    );
}
