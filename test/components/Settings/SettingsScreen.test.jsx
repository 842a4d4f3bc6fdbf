import { screen, waitFor } from '@testing-library/react-native';
import { packages, paragraphs } from '../../../assets/licenses.json';
import { dependencies } from '../../../package.json';
import { failWithNetworkError } from '../../support/fakeApi';
import { CREDENTIALS } from '../../support/fixtures';
import { enterText, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const CURRENT_SESSION = {
    id: 'session-1',
    deviceName: 'Pixel 9',
    isCurrent: true,
    lastUsedAt: '2027-01-01T00:00:00Z',
};
const OTHER_SESSION = { ...CURRENT_SESSION, id: 'session-2', deviceName: 'iPad', isCurrent: false };

async function deleteAccount(response) {
    await renderApp('/settings', { routes: { 'DELETE /me': response } });
    await pressButton('Delete account');
    await pressButton('Delete everything');
}

test('a changed display name is saved and shown', async () => {
    const renamedUser = { ...CREDENTIALS.user, displayName: 'Robin' };
    const api = await renderApp('/settings', { routes: { 'PATCH /me': renamedUser } });
    await pressButton(/Your name/);
    api.setRoutes({ 'GET /me': renamedUser });

    await enterText('Name', 'Robin');
    await pressButton('Save');

    expect(await screen.findByText('Robin')).toBeOnTheScreen();
    expect(api.getRequests('PATCH /me')).toMatchObject([{ body: { displayName: 'Robin' } }]);
});

test('signing out another device removes it from the list', async () => {
    const api = await renderApp('/settings/devices', {
        routes: {
            'GET /auth/sessions': { items: [OTHER_SESSION, CURRENT_SESSION] },
            'DELETE /auth/sessions/:id': null,
        },
    });
    await pressButton('Sign out iPad');
    api.setRoutes({ 'GET /auth/sessions': { items: [CURRENT_SESSION] } });

    await pressButton('Sign out');

    await waitFor(() => expect(screen.queryByText('iPad')).toBeNull());
    expect(api.getRequests('DELETE /auth/sessions/session-2')).toHaveLength(1);
    expect(screen.getByText('This device')).toBeOnTheScreen();
});

test('deleting the account returns to Sign in', async () => {
    await deleteAccount(null);

    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
    expect(screen.getByText('Your account is deleted')).toBeOnTheScreen();
});

test('a failed deletion keeps the user signed in', async () => {
    await deleteAccount(failWithNetworkError);

    expect(await screen.findByText("Couldn't delete your account")).toBeOnTheScreen();
    expect(screen).toHavePathname('/settings');
});

test("a package's row opens its license text", async () => {
    const [{ name, paragraphIndexes }] = packages;
    await renderApp('/settings');
    await pressButton('Open-source licenses');

    await pressButton(name);

    expect(screen.getByText(paragraphs[paragraphIndexes.at(-1)], { exact: false })).toBeOnTheScreen();
});

test('the licenses cover every dependency and the icon set', () => {
    const expectedNames = [...Object.keys(dependencies), '@mdi/svg'];

    expect(packages.map(({ name }) => name)).toEqual(expect.arrayContaining(expectedNames));
});
