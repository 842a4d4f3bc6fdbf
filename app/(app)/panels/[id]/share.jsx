import { useLocalSearchParams } from 'expo-router';
import { createDeferredComponent } from '../../../../components/createDeferredComponent';

const SharingScreen = createDeferredComponent('SharingScreen');

export default function SharingRoute() {
    const { id } = useLocalSearchParams();
    return <SharingScreen key={id} panelId={id} />;
}
