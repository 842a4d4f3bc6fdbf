import { client, setAuthorization } from '../../../services/api/client';
import { getServerTimeMs } from '../../../services/serverClock';
import { NetworkError } from '../../../utils/errors';
import { createErrorResponse, failWithNetworkError, installFakeApi } from '../../support/fakeApi';

const onRejected = jest.fn();

function sendRequest(respond) {
    installFakeApi({ 'GET /me': respond });
    return client.GET('/me');
}

beforeEach(() => {
    jest.useFakeTimers();
    onRejected.mockClear();
    setAuthorization({ token: 'first-token', onRejected });
});

test('a request carries the bearer token', async () => {
    const { data } = await sendRequest(({ headers }) => ({ header: headers.get('Authorization') }));

    expect(data.header).toBe('Bearer first-token');
});

test('a refusal rejects with its details and keeps the session', async () => {
    const result = sendRequest(() => createErrorResponse(409, 'panelLimit', { limit: 50 }));

    await expect(result).rejects.toMatchObject({ status: 409, code: 'panelLimit', limit: 50 });
    expect(onRejected).not.toHaveBeenCalled();
});

test("a proxy's 401 page keeps the session", async () => {
    const result = sendRequest(() => new Response('<html></html>', { status: 401 }));

    await expect(result).rejects.toMatchObject({ code: 'unavailable' });
    expect(onRejected).not.toHaveBeenCalled();
});

test('a late 401 of the previous session keeps the current one', async () => {
    const result = sendRequest(() => {
        setAuthorization({ token: 'second-token', onRejected });
        return createErrorResponse(401, 'unauthenticated');
    });

    await expect(result).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(onRejected).not.toHaveBeenCalled();
});

test('a request with no response times out as a NetworkError', async () => {
    global.fetch = (_request, { signal }) =>
        new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    const result = client.GET('/me').catch((error) => error);

    await jest.advanceTimersByTimeAsync(20_000);

    expect(await result).toBeInstanceOf(NetworkError);
});

test('a connection that fails during the body rejects with a NetworkError', async () => {
    global.fetch = async () => ({ status: 200, text: async () => failWithNetworkError() });

    await expect(client.GET('/me')).rejects.toBeInstanceOf(NetworkError);
});

test("a captive portal's page rejects with a NetworkError", async () => {
    const result = sendRequest(
        () => new Response('<html></html>', { headers: { 'Content-Type': 'text/html' } }),
    );

    await expect(result).rejects.toBeInstanceOf(NetworkError);
});

test('X-Server-Time sets the server clock', async () => {
    const serverTime = '2030-06-01T08:00:00Z';

    await sendRequest(() => Response.json({}, { headers: { 'X-Server-Time': serverTime } }));

    expect(getServerTimeMs()).toBe(Date.parse(serverTime));
});
