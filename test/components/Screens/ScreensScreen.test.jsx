import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../support/fakeApi';
import { buildPanelSummary } from '../../support/fixtures';
import { enterText, pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const COMMAND_ROUTE = 'POST /kiosks/:id/commands';

async function renderScreens(overrides, routes) {
    const kiosk = {
        id: 'kiosk-1',
        name: 'Kitchen',
        panelId: 'panel-1',
        panelName: 'Downstairs',
        isPaired: true,
        pairedPanelIds: ['panel-1', 'panel-2'],
        isOnline: true,
        remoteAdmin: true,
        screenState: 'awake',
        batteryPercent: 84,
        lastSeenAt: new Date().toISOString(),
        ...overrides,
    };
    const panels = ['Downstairs', 'Upstairs', 'Security'].map((name, index) =>
        buildPanelSummary({ id: `panel-${index + 1}`, name }),
    );
    const api = await renderApp('/settings/screens', {
        routes: {
            'GET /kiosks': { items: [kiosk] },
            'GET /panels': { items: panels },
            [COMMAND_ROUTE]: null,
            ...routes,
        },
    });
    await screen.findByText('Kitchen');
    return api;
}

test('a screen shows its panel, last contact and battery', async () => {
    await renderScreens();
    expect(screen.getByText('Downstairs')).toBeOnTheScreen();
    expect(screen.getByText('Seen just now')).toBeOnTheScreen();
    expect(screen.getByText('84%')).toBeOnTheScreen();
});

test('a paired screen is offered only its own panels', async () => {
    const api = await renderScreens();
    await pressButton('Panel');
    expect(await screen.findAllByRole('radio')).toHaveLength(2);
    await pressControl('radio', /Upstairs/);
    expect(api.getRequests(COMMAND_ROUTE)[0].body).toEqual({ command: 'openPanel', panelId: 'panel-2' });
});

test('a refused command shows the reason', async () => {
    await renderScreens({}, { [COMMAND_ROUTE]: () => createErrorResponse(409, 'kioskOffline') });
    await pressButton('Dim');
    expect(await screen.findByText('That screen is offline.')).toBeOnTheScreen();
});

test("an offline screen's commands are disabled", async () => {
    await renderScreens({ isOnline: false });
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Dim' })).toBeDisabled();
});

test('a screen with remote admin off says how to turn it on', async () => {
    await renderScreens({ remoteAdmin: false });
    expect(screen.getByText(/turn on Remote admin/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Dim' })).toBeNull();
});

test('a screen can be renamed', async () => {
    const api = await renderScreens({}, { 'PATCH /kiosks/:id': {} });
    await pressButton('Options for Kitchen');
    await pressButton('Rename');
    await enterText('Name', 'Hallway');
    await pressButton('Save');
    expect(api.getRequests('PATCH /kiosks/:id')[0].body).toEqual({ name: 'Hallway' });
});
