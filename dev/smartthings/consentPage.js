import escapeHtml from 'escape-html';

export const NEW_LOCATION_ID = 'new';

export const SCOPE_DESCRIPTIONS = {
    'r:locations:*': 'See this home and its rooms',
    'r:devices:*': 'See its devices',
    'x:devices:*': 'Control its devices',
    'r:scenes:*': 'See its scenes',
    'x:scenes:*': 'Run its scenes',
};

function renderOption({ locationId, name, isLinked }) {
    const checkedAttribute = locationId === NEW_LOCATION_ID ? 'checked' : '';
    return `<label class="option">
        <input type="radio" name="locationId" value="${escapeHtml(locationId)}" ${checkedAttribute}>
        <strong>${escapeHtml(name)}</strong>
        <small>${isLinked ? 'Linked' : 'Not linked'}</small>
    </label>`;
}

/** The form has no `action`, so it posts to the page's own URL with the OAuth query. */
export function renderConsentPage({ locations, newLocationName, scopes }) {
    const options = [{ locationId: NEW_LOCATION_ID, name: newLocationName, isLinked: false }, ...locations];
    return `<!doctype html>
<html lang="en">
<head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Authorize Tilelight · Hub simulator</title>
    <link rel="icon" href="data:,">
    <link rel="stylesheet" href="/style.css">
</head>
<body>
    <main class="consent">
        <p class="notice"><strong>Hub simulator</strong> This is not SmartThings. No real home is involved.</p>
        <form method="post" class="card">
            <h1>Connect a home to Tilelight</h1>
            <fieldset>
                <legend>Choose a home</legend>
                <div class="options">${options.map(renderOption).join('')}</div>
            </fieldset>
            <input type="hidden" name="newLocationName" value="${escapeHtml(newLocationName)}">
            <h2>Tilelight will be able to</h2>
            <ul class="scopes">${scopes.map((scope) => `<li>${SCOPE_DESCRIPTIONS[scope]}</li>`).join('')}</ul>
            <div class="actions">
                <button name="decision" value="allow" class="primary">Allow</button>
                <button name="decision" value="deny">Deny</button>
            </div>
        </form>
    </main>
</body>
</html>`;
}
