import { screen, waitFor } from '@testing-library/react-native';
import { failWithNetworkError } from '../../support/fakeApi';
import { buildLocation, buildPanelSummary } from '../../support/fixtures';
import { enterText, pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const LOCATIONS = [buildLocation(), buildLocation({ id: 'location-2', name: 'Studio' })];

async function openNewPanel(createResponse) {
    const api = await renderApp('/panels', {
        routes: {
            'GET /locations': { items: LOCATIONS },
            'POST /panels': createResponse,
            'GET /panels/:id/snapshot': failWithNetworkError,
        },
    });
    await pressButton('Create first panel');
    return api;
}

test('a new panel takes the chosen location and grid, and opens in the editor', async () => {
    const api = await openNewPanel(buildPanelSummary());
    await enterText('Name', 'Hallway');
    await pressControl('radio', 'Studio');
    await pressControl('radio', /Wall tablet/);

    await pressButton('Create panel');

    await waitFor(() => expect(screen).toHavePathname('/panels/panel-1/edit'));
    expect(api.getRequests('POST /panels')).toMatchObject([
        { body: { name: 'Hallway', locationId: 'location-2', columns: 8 } },
    ]);
});

test.each([
    ['Enter a name.', '   '],
    ['Use 80 characters or fewer.', 'x'.repeat(81)],
])('an invalid name shows "%s"', async (expectedMessage, name) => {
    const api = await openNewPanel(buildPanelSummary());
    await enterText('Name', name);

    await pressButton('Create panel');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(api.getRequests('POST /panels')).toEqual([]);
});

test('a retry after a lost response repeats the same id', async () => {
    const api = await openNewPanel(failWithNetworkError);
    await enterText('Name', 'Hallway');
    await pressButton('Create panel');
    await screen.findByText("Can't reach server");

    await pressButton('Create panel');

    const [firstId, secondId] = api.getRequests('POST /panels').map(({ body }) => body.id);
    expect(firstId).toEqual(expect.any(String));
    expect(secondId).toBe(firstId);
});

test('without a location, the screen offers to link one', async () => {
    await renderApp('/panels/new');

    expect(await screen.findByRole('button', { name: 'Add location' })).toBeOnTheScreen();
});
