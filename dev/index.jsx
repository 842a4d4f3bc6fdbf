// Fast Refresh on the web requires this import to be first.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import App from '../App';
import { createFakeBilling } from './fakeBilling';
import { createFakeKioskAdmin } from './fakeKioskAdmin';

const services = { billing: createFakeBilling(), kioskAdmin: createFakeKioskAdmin() };

// For the debugger's console and the browser tests: fakeBilling.setMode('refused').
globalThis.fakeBilling = services.billing;
globalThis.fakeKioskAdmin = services.kioskAdmin;

registerRootComponent(() => <App services={services} />);
