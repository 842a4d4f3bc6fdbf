// server/internal/media applies the same rules, and both are tested against its testdata/url_cases.json.
const SCHEME_PATTERN = /^([a-z][a-z0-9+.-]*):\/\//i;
// The groups are the user info, the path and the query. The URL class would re-encode them.
const URL_PATTERN =
    /^https?:\/\/(?:([^/?#\s]*)@)?(?:\[[0-9a-f:.]+\]|[^\s:/?#@\\[\]]+)(?::\d{1,5})?(\/[^?#\r\n]*)?(?:\?([^#\r\n]*))?(?:#.*)?$/i;

/** Trims `input` and defaults its scheme to http. No other byte changes, which keeps signed URLs valid. */
export function normalizeMediaUrl(input) {
    const url = input.trim();
    return url === '' || SCHEME_PATTERN.test(url) ? url : `http://${url}`;
}

export function hasHttpScheme(url) {
    return /^https?:/i.test(url);
}

/** Text that is not valid percent-encoding is a password typed with a bare percent sign. */
function decodeCredential(text) {
    try {
        return decodeURIComponent(text);
    } catch {
        return text;
    }
}

function parseCredentials(userInfo) {
    const [username, ...passwordParts] = userInfo.split(':');
    return { username: decodeCredential(username), password: decodeCredential(passwordParts.join(':')) };
}

/** Returns null unless `url` is an http or https URL. `requestUrl` is `url` without its user info. */
export function parseMediaUrl(url) {
    const match = URL_PATTERN.exec(url);
    if (!match) return null;
    const [, userInfo, path = '', query = ''] = match;
    return {
        requestUrl: userInfo === undefined ? url : url.replace(`//${userInfo}@`, '//'),
        credentials: userInfo ? parseCredentials(userInfo) : null,
        extension: /\.([^./]+)$/.exec(path)?.[1].toLowerCase(),
        mayHoldSecret: Boolean(userInfo) || /=[^&]/.test(query),
    };
}
