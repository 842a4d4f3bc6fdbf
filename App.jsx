import { ExpoRoot } from 'expo-router';
import { ServicesContext } from './hooks/useServices';

const routeContext = require.context('./app');

/** @param {{services: object}} props The platform services that `useServices` returns. */
export default function App({ services }) {
    return (
        <ServicesContext value={services}>
            <ExpoRoot context={routeContext} />
        </ServicesContext>
    );
}
