// Fast Refresh on the web requires this import to be first.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import App from './App';
import { StoreBillingModule } from './modules/store-billing';
import { createStoreBilling } from './services/billing';

const services = { billing: createStoreBilling(StoreBillingModule) };

registerRootComponent(() => <App services={services} />);
