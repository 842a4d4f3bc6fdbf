import { useLocalSearchParams } from 'expo-router';
import { createDeferredComponent } from '../../../../components/createDeferredComponent';

const ActivityScreen = createDeferredComponent('ActivityScreen');

export default function ActivityRoute() {
    const { id } = useLocalSearchParams();
    return <ActivityScreen key={id} locationId={id} />;
}
