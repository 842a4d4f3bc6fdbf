import { createHash, verify, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import times from 'lodash/times';
import { createJsonClient, fetchRedirectUrl } from '../../dev/client/http';
import { buildLocation, DEMO_LOCATION } from '../../dev/demo/location';
import { createSigningKey } from '../../dev/smartthings/signature';
import { createSimulator } from '../../dev/smartthings/simulator';
import { FakeHubClient } from '../fakes/hubClient';

const { locationId } = DEMO_LOCATION;
const REDIRECT_URI = 'https://app.example.test/callback';
const signingKey = createSigningKey(new Date());

let now, hub, simulator, server, origin, webhooks;

beforeEach(async () => {
    const app = express().post('/webhook', express.text({ type: '*/*' }), ({ headers, body }, response) => {
        webhooks.push({ headers, body, ...JSON.parse(body) });
        response.json({});
    });
    server = app.listen(0, '127.0.0.1');
    await once(server, 'listening');

    now = new Date('2027-01-08T12:00:00Z');
    origin = `http://127.0.0.1:${server.address().port}`;
    webhooks = [];
    hub = new FakeHubClient({ locations: [buildLocation(DEMO_LOCATION, now)], getNow: () => now });
    const registration = {
        appId: 'app',
        clientId: 'client',
        clientSecret: 'secret',
        redirectUri: REDIRECT_URI,
        targetUrl: `${origin}/webhook`,
    };
    simulator = createSimulator({ hub, installs: [], signingKey, registration });
    app.use(simulator.router);
});

afterEach(() => server.close().closeAllConnections());

async function submitConsent(form) {
    const query = new URLSearchParams({
        client_id: 'client',
        response_type: 'code',
        redirect_uri: REDIRECT_URI,
        scope: 'r:locations:* r:devices:*',
        state: 'state',
    });
    const body = new URLSearchParams({ decision: 'allow', locationId, ...form });
    const callbackUrl = await fetchRedirectUrl(`${origin}/v1/oauth/authorize?${query}`, {
        method: 'POST',
        body,
    });
    return Object.fromEntries(callbackUrl.searchParams);
}

async function requestTokens(form) {
    const response = await fetch(`${origin}/v1/oauth/token`, {
        method: 'POST',
        headers: { Authorization: `Basic ${btoa('client:secret')}` },
        body: new URLSearchParams(form),
    });
    return response.json();
}

const exchangeCode = (code) =>
    requestTokens({ grant_type: 'authorization_code', code, redirect_uri: REDIRECT_URI });
const getDeviceId = (label) => hub.locations[0].devices.find((device) => device.label === label).deviceId;

async function installApp(form) {
    const { code } = await submitConsent(form);
    const tokens = await exchangeCode(code);
    const api = createJsonClient(`${origin}/v1`, { Authorization: `Bearer ${tokens.access_token}` });
    const subscribeToCapability = (capability) =>
        api.post(`/installedapps/${tokens.installed_app_id}/subscriptions`, {
            sourceType: 'CAPABILITY',
            capability: { locationId, capability },
        });
    return { code, tokens, api, subscribeToCapability };
}

describe('OAuth', () => {
    it('redirects with access_denied on Deny', async () => {
        expect(await submitConsent({ decision: 'deny' })).toEqual({ error: 'access_denied', state: 'state' });
    });

    it('accepts an authorization code once', async () => {
        const { code } = await installApp();
        expect(await exchangeCode(code)).toMatchObject({ error: 'invalid_grant' });
    });

    it('invalidates both tokens on refresh', async () => {
        const { tokens, api } = await installApp();
        const form = { grant_type: 'refresh_token', refresh_token: tokens.refresh_token };
        expect(await requestTokens(form)).toHaveProperty('access_token');
        expect(await requestTokens(form)).toMatchObject({ error: 'invalid_grant' });
        await expect(api.get('/locations')).rejects.toMatchObject({ status: 401 });
    });

    it('expires an access token after 24 hours', async () => {
        const { api } = await installApp();
        now = new Date('2027-01-09T12:00:00Z');
        await expect(api.get('/locations')).rejects.toMatchObject({ status: 401 });
    });

    it("answers 403 for another location's device", async () => {
        const { api } = await installApp({ locationId: 'new' });
        await expect(api.get(`/devices/${getDeviceId('Floor lamp')}`)).rejects.toMatchObject({ status: 403 });
    });
});

describe('devices', () => {
    it('keeps includeStatus in the link to the next page', async () => {
        const { api } = await installApp();
        const firstPage = await api.get('/devices?includeStatus=true');
        const lastPage = await api.get(firstPage._links.next.href.replace(`${origin}/v1`, ''));
        expect([...firstPage.items, ...lastPage.items]).toHaveLength(hub.locations[0].devices.length);
        expect(lastPage.items[0].components[0].capabilities[0]).toHaveProperty('status');
    });

    it('limits status reads to 12 a minute per device', async () => {
        const { api } = await installApp();
        const readStatus = (label) => api.get(`/devices/${getDeviceId(label)}/status`);
        await Promise.all(times(12, () => readStatus('Floor lamp')));
        await expect(readStatus('Floor lamp')).rejects.toMatchObject({ status: 429 });
        await expect(readStatus('Porch light')).resolves.toHaveProperty('components.main');
    });
});

describe('webhooks', () => {
    async function listEvents() {
        await simulator.waitForDeliveries();
        return webhooks.flatMap(({ eventData }) => eventData?.events ?? []);
    }

    beforeEach(async () => {
        await simulator.requestConfirmation(origin);
        await createJsonClient(webhooks[0].confirmationData.confirmationUrl).get('');
    });

    it('signs a message with the key that the key server publishes', async () => {
        const [{ headers, body }] = webhooks;
        const [, keyId, signature] = headers.authorization.match(/keyId="(.+?)",signature="(.+?)"/);
        const { publicKey } = new X509Certificate(await (await fetch(origin + keyId)).text());
        const digest = createHash('sha256').update(body).digest('base64');
        const signingString = `(request-target): post /webhook\ndigest: SHA256=${digest}\ndate: Fri, 08 Jan 2027 12:00:00 UTC`;
        expect(
            verify('sha256', Buffer.from(signingString), publicKey, Buffer.from(signature, 'base64')),
        ).toBe(true);
    });

    it('delivers only state changes of subscribed capabilities', async () => {
        const { subscribeToCapability } = await installApp();
        await subscribeToCapability('switch');
        for (const level of [40, 0]) {
            await hub.sendCommand(getDeviceId('TV glow'), {
                capability: 'switchLevel',
                command: 'setLevel',
                arguments: [level],
            });
        }
        expect(await listEvents()).toMatchObject([
            { eventTime: '2027-01-08T12:00:00Z', deviceEvent: { attribute: 'switch', value: 'off' } },
        ]);
    });

    it('reports an uninstall without a subscription', async () => {
        await installApp();
        simulator.uninstallLocation(locationId);
        expect(await listEvents()).toMatchObject([{ installedAppLifecycleEvent: { lifecycle: 'DELETE' } }]);
    });
});
