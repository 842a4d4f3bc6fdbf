// Fast Refresh on the web requires this import to be first.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import App from './App';

const services = {};

registerRootComponent(() => <App services={services} />);
