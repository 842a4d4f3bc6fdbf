/** Returns the component that deferred.js exports as `exportName`. Phones have it in their one bundle. */
export function createDeferredComponent(exportName) {
    return function DeferredComponent(props) {
        // A top-level import would be circular, because deferred screens import this module.
        const Component = require('./deferred')[exportName];
        return <Component {...props} />;
    };
}
