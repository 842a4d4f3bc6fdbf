import { screen, waitFor } from '@testing-library/react-native';
import { failWithNetworkError } from '../../support/fakeApi';
import { buildLocation, buildPanelSummary, buildSwitchDevice } from '../../support/fixtures';
import { enterText, pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const KETTLE = buildSwitchDevice('Kettle', 'Kitchen');
const RADIO = buildSwitchDevice('Radio', 'Bedroom');

function buildPreview(fields, devices) {
    const tiles = devices.map(({ id, tileOptions }, x) => ({
        kind: 'device',
        deviceId: id,
        ...tileOptions[0],
        x,
        y: 0,
        w: 1,
        h: 1,
    }));
    return { columns: 4, tileSizePx: 140, spacerPx: 10, tiles, ...fields };
}

const ROUTES = {
    'GET /locations': { items: [buildLocation(), buildLocation({ id: 'location-2', name: 'Studio' })] },
    'GET /locations/:id/devices': { items: [KETTLE, RADIO] },
    'GET /locations/:id/scenes': { items: [] },
    'GET /locations/location-1/panel-templates': {
        items: [
            buildPreview({ template: 'wholeHome', name: 'Home' }, [KETTLE, RADIO]),
            buildPreview({ template: 'room', name: 'Bedroom', roomName: 'Bedroom' }, [RADIO]),
            buildPreview({ template: 'room', name: 'Kitchen', roomName: 'Kitchen' }, [KETTLE]),
        ],
    },
    'GET /locations/location-2/panel-templates': { items: [] },
    'POST /panels': buildPanelSummary(),
    'GET /panels/:id/snapshot': failWithNetworkError,
};

async function openNewPanel(routes) {
    const api = await renderApp('/panels', { routes: { ...ROUTES, ...routes } });
    await pressButton('Create first panel');
    await screen.findByText('Whole home');
    return api;
}

test("Whole home is preselected, previewed with the user's devices and opened live", async () => {
    const api = await openNewPanel();
    expect(screen.getByText('Kettle')).toBeOnTheScreen();

    await pressButton('Create');

    await waitFor(() => expect(screen).toHavePathname('/panels/panel-1'));
    expect(api.getRequests('POST /panels')).toMatchObject([
        { body: { name: 'Home', template: 'wholeHome' } },
    ]);
});

test('One room previews and creates the chosen room', async () => {
    const api = await openNewPanel();
    await pressControl('radio', /One room/);
    await pressControl('radio', 'Kitchen');
    expect(screen.queryByText('Radio')).toBeNull();

    await pressButton('Create');

    expect(api.getRequests('POST /panels')).toMatchObject([
        { body: { name: 'Kitchen', template: 'room', roomName: 'Kitchen' } },
    ]);
});

test('a location without starter panels offers a blank grid, which opens in the editor', async () => {
    const api = await openNewPanel();
    await enterText('Name', 'Hallway');
    await pressControl('radio', 'Studio');
    await pressControl('radio', 'Wall tablet');

    await pressButton('Create');

    await waitFor(() => expect(screen).toHavePathname('/panels/panel-1/edit'));
    expect(api.getRequests('POST /panels')).toMatchObject([
        { body: { name: 'Hallway', locationId: 'location-2', columns: 8 } },
    ]);
});

test('a name over the limit shows an error and sends nothing', async () => {
    const api = await openNewPanel();
    await enterText('Name', 'x'.repeat(81));

    await pressButton('Create');

    expect(await screen.findByText('Use 80 characters or fewer.')).toBeOnTheScreen();
    expect(api.getRequests('POST /panels')).toEqual([]);
});

test('a retry after a lost response repeats the same id', async () => {
    const api = await openNewPanel({ 'POST /panels': failWithNetworkError });
    await pressButton('Create');
    await screen.findByRole('button', { name: 'Create', busy: false });

    await pressButton('Create');

    const [firstId, secondId] = api.getRequests('POST /panels').map(({ body }) => body.id);
    expect(firstId).toEqual(expect.any(String));
    expect(secondId).toBe(firstId);
});

test('without a location, the screen offers to link one', async () => {
    await renderApp('/panels/new');

    expect(await screen.findByRole('button', { name: 'Add location' })).toBeOnTheScreen();
});
