// Fast Refresh on the web requires this import to be first.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import App from './App';
import { KioskAdminModule } from './modules/kiosk-admin';
import { StoreBillingModule } from './modules/store-billing';
import { createStoreBilling } from './services/billing';

const services = { billing: createStoreBilling(StoreBillingModule), kioskAdmin: KioskAdminModule };

registerRootComponent(() => <App services={services} />);
