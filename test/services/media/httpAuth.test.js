import { createAuthorization } from '../../../services/media/httpAuth';

const REQUEST_URL = 'http://camera.example/dir/index.html';
const CHALLENGE = 'Digest realm="testrealm@host.com", nonce="dcd98b7102dd2f0e8b11d0f600bfb0c093"';

function answerChallenge(
    challenge,
    { password = 'Circle Of Life', cnonce = '0a4f113b', url = REQUEST_URL } = {},
) {
    jest.spyOn(require('expo-crypto'), 'randomUUID').mockReturnValue(cnonce);
    return createAuthorization({ username: 'Mufasa', password }, challenge, url);
}

test('answers the example of RFC 2617', async () => {
    expect(await answerChallenge(`${CHALLENGE}, qop="auth,auth-int", opaque="5ccc"`)).toBe(
        'Digest username="Mufasa", realm="testrealm@host.com", nonce="dcd98b7102dd2f0e8b11d0f600bfb0c093", ' +
            'uri="/dir/index.html", algorithm=MD5, response="6629fae49393a05397450978507c4ef1", opaque="5ccc", ' +
            'qop=auth, nc=00000001, cnonce="0a4f113b"',
    );
});

test('answers the example of RFC 2069, which has no qop', async () => {
    expect(await answerChallenge(CHALLENGE, { password: 'CircleOfLife' })).toMatch(
        /response="1949323746fe6a43ef61f9606e7febea"$/,
    );
});

test('answers the SHA-256 example of RFC 7616', async () => {
    const authorization = await answerChallenge(
        'Digest realm="http-auth@example.org", qop="auth, auth-int", algorithm=SHA-256, nonce="7ypf/xlj9XXwfDPEoM4URrv/xwf94BcCAzFZH4GiTo0v"',
        { password: 'Circle of Life', cnonce: 'f2/wE4q74E6zIJEtWaHKaf5wv/H5QzzpXusqGemxURZJ' },
    );
    expect(authorization).toContain('753927fa0e85d155564e2e272a28d1802ca10daf4496794697cf8db5856cb6c1');
});

test('prefers Digest when both schemes are offered, and signs the query too', async () => {
    const authorization = await answerChallenge(`Basic realm="a, b", ${CHALLENGE}`, {
        url: `${REQUEST_URL}?channel=1`,
    });
    expect(authorization).toMatch(/^Digest .*uri="\/dir\/index.html\?channel=1"/);
});

test('encodes a Basic password as UTF-8', async () => {
    expect(await answerChallenge('basic realm="Digest"', { password: 'pä€' })).toBe(
        `Basic ${Buffer.from('Mufasa:pä€').toString('base64')}`,
    );
});

test('sends no password for an unknown scheme', async () => {
    expect(await answerChallenge('Bearer realm="camera"')).toBeNull();
});
