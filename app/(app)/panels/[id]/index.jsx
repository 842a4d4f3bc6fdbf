import { useLocalSearchParams } from 'expo-router';
import PanelViewScreen from '../../../../components/PanelView/PanelViewScreen';

export default function PanelViewRoute() {
    const { id } = useLocalSearchParams();
    return <PanelViewScreen key={id} panelId={id} />;
}
