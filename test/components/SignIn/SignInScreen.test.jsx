import { screen, waitFor } from '@testing-library/react-native';
import { readSecret } from '../../../services/secureStorage';
import { SESSION_STORAGE_KEY } from '../../../stores/session';
import { createErrorResponse, failWithNetworkError } from '../../support/fakeApi';
import { CREDENTIALS } from '../../support/fixtures';
import { enterText, pressButton } from '../../support/interactions';
import { advanceTime, renderApp } from '../../support/renderApp';

const SIGN_IN_ROUTES = {
    'POST /auth/codes': { expiresAt: '2027-01-01T00:10:00Z' },
    'POST /auth/sessions': ({ body }) =>
        body.code === '123456' ? CREDENTIALS : createErrorResponse(403, 'wrongCode'),
};

async function requestCode({ url = '/', email = 'owner@example.test', routes } = {}) {
    const api = await renderApp(url, { isSignedIn: false, routes: { ...SIGN_IN_ROUTES, ...routes } });
    await enterText('Email address', email);
    await pressButton('Email me a code');
    return api;
}

test('a pasted code with a space signs in and stores the session', async () => {
    await requestCode();

    await enterText('Six-digit code', '123 456');

    expect(await screen.findByText('No location linked yet')).toBeOnTheScreen();
    expect(JSON.parse(await readSecret(SESSION_STORAGE_KEY))).toEqual(CREDENTIALS);
});

test('the address is trimmed and lowercased', async () => {
    const api = await requestCode({ email: ' Owner@Example.test ' });

    expect(api.getRequests('POST /auth/codes')).toMatchObject([{ body: { email: 'owner@example.test' } }]);
});

test('an invalid address shows an error and sends nothing', async () => {
    const api = await requestCode({ email: 'owner' });

    expect(await screen.findByText('Enter a valid email address.')).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/codes')).toEqual([]);
});

test('an unreachable server is reported and the address is kept', async () => {
    await requestCode({ routes: { 'POST /auth/codes': failWithNetworkError } });

    expect(await screen.findByText("Can't reach server")).toBeOnTheScreen();
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('owner@example.test');
});

test('a wrong code shows an error and clears the boxes', async () => {
    await requestCode();

    await enterText('Six-digit code', '000000');

    expect(await screen.findByText('Wrong code.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

test('a new code can be requested only after the cooldown', async () => {
    const api = await requestCode();
    expect(await screen.findByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();

    await advanceTime(30_000);
    await pressButton('Send a new code');

    expect(api.getRequests('POST /auth/codes')).toHaveLength(2);
});

test.each([
    ['a deep link resumes', '/themes/theme-twilight', '/themes/theme-twilight'],
    ['a deep link keeps its query', '/locations/link?error=denied', '/locations/link?error=denied'],
    ['an external destination is ignored', '/sign-in?next=%2F%2Fother.example', '/locations'],
])('after signing in, %s', async (_behavior, url, expectedUrl) => {
    await requestCode({ url });

    await enterText('Six-digit code', '123456');

    await waitFor(() => expect(screen).toHavePathnameWithParams(expectedUrl));
});
