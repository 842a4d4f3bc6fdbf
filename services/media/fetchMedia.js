import { fetch } from 'expo/fetch';
import { MediaError } from '../../utils/media/mediaError';
import { parseMediaUrl } from '../../utils/media/mediaUrl';
import { createAuthorization } from './httpAuth';

/**
 * Requests `url` past every cache, and answers a password challenge from its user info, which the
 * platforms' HTTP clients ignore. The first request has no password, so a Digest camera never gets it
 * in clear text.
 */
export async function fetchMedia(url, signal) {
    const { requestUrl, credentials } = parseMediaUrl(url);
    const sendRequest = (headers) =>
        fetch(requestUrl, {
            signal,
            credentials: 'omit',
            headers: { 'Cache-Control': 'no-cache', ...headers },
        });
    const getChallenge = ({ headers }) => headers.get('WWW-Authenticate') ?? '';

    let response = await sendRequest();
    if (response.status === 401 && credentials) {
        const authorization = await createAuthorization(credentials, getChallenge(response), requestUrl);
        if (authorization) response = await sendRequest({ Authorization: authorization });
    }
    // stale=true means that the password was right and only the nonce expired.
    if (response.status === 401 && !/stale="?true/i.test(getChallenge(response)))
        throw new MediaError('wrongPassword');
    return response;
}
