// Fast Refresh on the web requires this import to be first.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import App from '../App';
import { createFakeBilling } from './fakeBilling';

const services = { billing: createFakeBilling() };

// For the debugger's console and the browser tests: fakeBilling.setMode('refused').
globalThis.fakeBilling = services.billing;

registerRootComponent(() => <App services={services} />);
