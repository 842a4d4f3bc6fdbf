import { useLocalSearchParams } from 'expo-router';
import { createDeferredComponent } from '../../components/createDeferredComponent';

const InvitationScreen = createDeferredComponent('InvitationScreen');

export default function InvitationRoute() {
    const { token } = useLocalSearchParams();
    return <InvitationScreen key={token} token={token} />;
}
