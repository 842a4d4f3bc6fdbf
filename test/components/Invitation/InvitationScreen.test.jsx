import { screen } from 'expo-router/testing-library';
import { createErrorResponse, failWithNetworkError } from '../../support/fakeApi';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const INVITATION_PATH = '/invitations/token-1';
const ACCEPT_ROUTE = 'POST /shares/accept';

async function acceptInvitation(route) {
    const api = await renderApp(INVITATION_PATH, { routes: { [ACCEPT_ROUTE]: route } });
    await pressButton('Accept invitation');
    return api;
}

test('accepting opens the panel', async () => {
    const api = await acceptInvitation({ panelId: 'panel-1' });

    expect(api.getRequests(ACCEPT_ROUTE)).toMatchObject([{ body: { token: 'token-1' } }]);
    expect(screen).toHavePathname('/panels/panel-1');
});

test.each([
    ['invitationExpired', 'This invitation has expired'],
    ['invitationRevoked', 'This invitation was withdrawn'],
    ['invitationUsed', "You've already accepted"],
    ['notFound', "This link doesn't work"],
])('%s has its own screen', async (code, expectedTitle) => {
    await acceptInvitation(() => createErrorResponse(410, code));

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('a network failure can be retried', async () => {
    const api = await acceptInvitation(failWithNetworkError);

    await pressButton('Try again');

    expect(api.getRequests(ACCEPT_ROUTE)).toHaveLength(2);
});

test('a signed-out user goes to Sign in, which returns to the link', async () => {
    await renderApp(INVITATION_PATH, { isSignedIn: false });

    await pressButton('Sign in to accept');

    expect(screen).toHavePathname('/sign-in');
    expect(screen).toHaveSearchParams({ next: INVITATION_PATH });
});

test('switching from the wrong account goes to Sign in, which returns to the link', async () => {
    await acceptInvitation(() => createErrorResponse(403, 'invitationWrongAccount'));

    await pressButton('Switch account');

    expect(screen).toHavePathname('/sign-in');
    expect(screen).toHaveSearchParams({ next: INVITATION_PATH });
});
