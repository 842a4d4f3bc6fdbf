import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { queryClient } from '../../services/queryClient';
import { readSecret, writeSecret } from '../../services/secureStorage';
import { SESSION_STORAGE_KEY } from '../../stores/session';
import { createErrorResponse, failWithNetworkError } from '../support/fakeApi';
import { buildLocation, buildPanelSummary } from '../support/fixtures';
import { pressButton } from '../support/interactions';
import { renderApp, setWindowSize } from '../support/renderApp';

const PANEL_ROUTES = { 'GET /panels': { items: [buildPanelSummary()] } };
const UNREACHABLE_ROUTES = { 'GET /panels': failWithNetworkError, 'GET /locations': failWithNetworkError };

test.each([
    ['nothing', {}, 'No location linked yet'],
    ['a location', { 'GET /locations': { items: [buildLocation()] } }, 'Your panels'],
    [
        'only a shared panel',
        { 'GET /panels': { items: [buildPanelSummary({ role: 'viewer' })] } },
        'Your panels',
    ],
])('an account with %s starts on the matching tab', async (_content, routes, expectedText) => {
    await renderApp('/', { routes });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
    ['tab bar', 390, 844],
    ['sidebar', 1280, 800],
])('the %s switches tabs', async (_navigation, width, height) => {
    setWindowSize(width, height);
    await renderApp('/panels');

    await pressButton('Themes');

    expect(screen).toHavePathname('/themes');
    expect(screen.getByRole('button', { name: 'Themes' })).toBeSelected();
});

test('an unreachable server keeps the stored session', async () => {
    await renderApp('/panels', { routes: UNREACHABLE_ROUTES });

    expect(await screen.findByText("Can't reach server")).toBeOnTheScreen();
    expect(await readSecret(SESSION_STORAGE_KEY)).not.toBeNull();
});

test('a restart without the server shows the cached panels under a banner', async () => {
    await renderApp('/', { routes: PANEL_ROUTES });
    await screen.findByText('Downstairs');
    screen.unmount();
    queryClient.clear();

    await renderApp('/', { routes: UNREACHABLE_ROUTES });

    expect(await screen.findByText("Can't reach server")).toBeOnTheScreen();
    expect(screen.getByText('Downstairs')).toBeOnTheScreen();
});

test('an unreadable stored session starts on Sign in', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await writeSecret(SESSION_STORAGE_KEY, '{');

    await renderApp('/panels', { isSignedIn: false });

    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});

test('a 401 returns to Sign in and removes the stored session', async () => {
    await renderApp('/panels', {
        routes: { 'GET /panels': () => createErrorResponse(401, 'unauthenticated') },
    });

    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
    expect(await readSecret(SESSION_STORAGE_KEY)).toBeNull();
});

test.each([
    ['reachable', null],
    ['unreachable', failWithNetworkError],
])('signing out clears the device when the server is %s', async (_state, response) => {
    const api = await renderApp('/', {
        routes: { ...PANEL_ROUTES, 'DELETE /auth/sessions/current': response },
    });
    await pressButton('Settings');

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
    expect(api.getRequests('DELETE /auth/sessions/current')).toHaveLength(1);
    expect(await readSecret(SESSION_STORAGE_KEY)).toBeNull();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
