// The entry script's file name contains a hash of its content.
function getEntryScriptPath(htmlDocument) {
    return htmlDocument.querySelector('body > script[src^="/_expo/"]:last-of-type')?.getAttribute('src');
}

/** Reloads the page if the server now serves another release. It never reloads into an error page. */
export async function reloadOutdatedApp() {
    const [{ value: html = '' }] = await Promise.allSettled([
        fetch('/', { cache: 'no-store' }).then((response) => response.text()),
    ]);
    const latestPath = getEntryScriptPath(new DOMParser().parseFromString(html, 'text/html'));
    if (latestPath && latestPath !== getEntryScriptPath(document)) window.location.reload();
}
