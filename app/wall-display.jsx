import { Redirect } from 'expo-router';
import { createDeferredComponent } from '../components/createDeferredComponent';
import { useSessionStore } from '../stores/session';

const WallDisplayScreen = createDeferredComponent('WallDisplayScreen');

export default function WallDisplayRoute() {
    const isSignedIn = useSessionStore((state) => state.token !== null);
    return isSignedIn ? <Redirect href="/settings/kiosk" /> : <WallDisplayScreen />;
}
