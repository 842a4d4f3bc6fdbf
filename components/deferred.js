// The web app's one lazy chunk, rendered through createDeferredComponent. It holds every component that
// needs gesture-handler, reanimated or the form libraries. With a second chunk, Metro would move the
// modules they share into the initial download.
export * from './Checkout/deferred';
export * from './DeviceSheet/deferred';
export * from './Editor/deferred';
export * from './Kiosk/deferred';
export * from './Locations/deferred';
export * from './NewPanel/deferred';
export * from './PanelsHome/deferred';
export * from './Pin/deferred';
export * from './Settings/deferred';
export * from './SignIn/deferred';
export * from './Themes/deferred';
export * from './Sharing/deferred';
export * from './Invitation/deferred';
export * from './Activity/deferred';
