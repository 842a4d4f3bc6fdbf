import { fireEvent, screen } from '@testing-library/react-native';
import { failWithNetworkError } from '../../support/fakeApi';
import { buildLocation, CREDENTIALS } from '../../support/fixtures';
import { renderApp } from '../../support/renderApp';

const LOGS_ROUTE = 'GET /locations/:id/command-logs';

function buildLog(id, overrides) {
    const action = { targetLabel: 'Front door', command: 'unlock', arguments: [], result: 'ok' };
    return { id, userId: 'user-2', userName: 'Sam', at: new Date().toISOString(), ...action, ...overrides };
}

function renderActivity(route) {
    return renderApp('/locations/location-1/activity', {
        routes: { 'GET /locations': { items: [buildLocation()] }, [LOGS_ROUTE]: route },
    });
}

test('shows who did what, and with what result', async () => {
    await renderActivity({
        items: [
            buildLog('1', { result: 'denied', errorCode: 'denied' }),
            buildLog('2', { userId: CREDENTIALS.user.id }),
            buildLog('3', { userId: CREDENTIALS.user.id, kioskName: 'Hall tablet' }),
        ],
    });

    expect(await screen.findByText('Tried to unlock Front door')).toBeOnTheScreen();
    expect(screen.getByText(/^Denied: no permission\s.+ · Sam$/)).toBeOnTheScreen();
    expect(screen.getByText(/· You$/)).toBeOnTheScreen();
    expect(screen.getByText(/· Hall tablet$/)).toBeOnTheScreen();
});

test('a page that failed to load keeps the earlier ones and can be retried', async () => {
    const api = await renderActivity({ items: [buildLog('1')], nextCursor: '1' });
    const moreButton = await screen.findByRole('button', { name: 'Show earlier activity' });
    api.setRoutes({ [LOGS_ROUTE]: failWithNetworkError });
    fireEvent.press(moreButton);
    const retryButton = await screen.findByRole('button', { name: /Couldn't load more/ });

    api.setRoutes({ [LOGS_ROUTE]: { items: [buildLog('2', { command: 'lock' })] } });
    fireEvent.press(retryButton);

    expect(await screen.findByText('Locked Front door')).toBeOnTheScreen();
    expect(screen.getByText('Unlocked Front door')).toBeOnTheScreen();
    expect(api.getRequests(LOGS_ROUTE).at(-1).query).toEqual({ cursor: '1' });
});

test('an empty log explains what will appear', async () => {
    await renderActivity({ items: [] });

    expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
});
