/** Makes the browser ask before it closes or reloads the page while `hasUnsavedChanges()` is true. */
export function warnBeforeUnload(hasUnsavedChanges) {
    window.addEventListener('beforeunload', (event) => {
        if (hasUnsavedChanges()) event.preventDefault();
    });
}
