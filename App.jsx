import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { ServicesContext } from './hooks/useServices';

// Must run before the first render. useAppStartup hides the splash screen.
SplashScreen.preventAutoHideAsync();

const routeContext = require.context('./app');

/** @param {{services: object}} props The platform services that `useServices` returns. */
export default function App({ services }) {
    return (
        <ServicesContext value={services}>
            <ExpoRoot context={routeContext} />
        </ServicesContext>
    );
}
