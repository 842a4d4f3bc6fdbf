import { digestStringAsync, randomUUID } from 'expo-crypto';

const CHALLENGE_TOKEN_PATTERN = /([\w-]+)(?:\s*=\s*(?:"((?:[^"\\]|\\.)*)"|([^\s,]*)))?/g;
const DIGEST_ALGORITHM_PATTERN = /^(MD5|SHA-256)(-sess)?$/i;
// Each request answers a new challenge, so its nonce is used once.
const NONCE_COUNT = '00000001';

/** Parses a WWW-Authenticate value, in which repeated headers are joined with commas. */
function parseChallenges(header) {
    const challenges = [];
    for (const [, name, quotedValue, token] of header.matchAll(CHALLENGE_TOKEN_PATTERN)) {
        const value = quotedValue?.replace(/\\(.)/g, '$1') ?? token;
        if (value === undefined) challenges.push({ scheme: name.toLowerCase(), algorithm: 'MD5' });
        else if (challenges.length > 0) challenges.at(-1)[name.toLowerCase()] = value;
    }
    return challenges;
}

function quoteValue(value) {
    return value === undefined ? undefined : `"${value.replace(/["\\]/g, '\\$&')}"`;
}

function createBasicAuthorization({ username, password }) {
    return `Basic ${btoa(String.fromCharCode(...new TextEncoder().encode(`${username}:${password}`)))}`;
}

/** RFC 7616, and RFC 2069 for cameras whose challenge has no qop. */
async function createDigestAuthorization(
    { username, password },
    { realm, nonce, opaque, qop, algorithm },
    uri,
) {
    const [, hashName, sessionSuffix] = DIGEST_ALGORITHM_PATTERN.exec(algorithm);
    const hashParts = (...parts) => digestStringAsync(hashName.toUpperCase(), parts.join(':'));
    const cnonce = randomUUID().replaceAll('-', '');

    const passwordHash = await hashParts(username, realm, password);
    const secretHash = sessionSuffix ? await hashParts(passwordHash, nonce, cnonce) : passwordHash;
    const qopParts = qop ? [NONCE_COUNT, cnonce, 'auth'] : [];
    const response = await hashParts(secretHash, nonce, ...qopParts, await hashParts('GET', uri));

    const parameters = Object.entries({
        username: quoteValue(username),
        realm: quoteValue(realm),
        nonce: quoteValue(nonce),
        uri: quoteValue(uri),
        algorithm,
        response: quoteValue(response),
        opaque: quoteValue(opaque),
        ...(qop && { qop: 'auth', nc: NONCE_COUNT, cnonce: quoteValue(cnonce) }),
    }).filter(([, value]) => value !== undefined);
    return `Digest ${parameters.map((parameter) => parameter.join('=')).join(', ')}`;
}

/** Resolves to the Authorization value that answers `challengeHeader`, or to null if no scheme is supported. */
export async function createAuthorization(credentials, challengeHeader, requestUrl) {
    const challenges = parseChallenges(challengeHeader);
    const digestChallenge = challenges.find(
        ({ scheme, algorithm }) => scheme === 'digest' && DIGEST_ALGORITHM_PATTERN.test(algorithm),
    );
    if (digestChallenge) {
        const { pathname, search } = new URL(requestUrl);
        return createDigestAuthorization(credentials, digestChallenge, pathname + search);
    }
    return challenges.some(({ scheme }) => scheme === 'basic') ? createBasicAuthorization(credentials) : null;
}
