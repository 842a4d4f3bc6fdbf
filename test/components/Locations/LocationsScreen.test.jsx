import { screen } from '@testing-library/react-native';
import { failWithNetworkError } from '../../support/fakeApi';
import { buildLocation, buildSwitchDevice } from '../../support/fixtures';
import { enterText, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

function renderLocations({ url = '/locations', location, routes }) {
    return renderApp(url, { routes: { 'GET /locations': { items: [buildLocation(location)] }, ...routes } });
}

function renderDevices() {
    const items = [
        buildSwitchDevice('Kettle', 'Kitchen'),
        buildSwitchDevice('Pump'),
        buildSwitchDevice('Radio', 'Bedroom'),
    ];
    return renderLocations({
        url: '/locations/location-1',
        routes: { 'GET /locations/:id/devices': { items } },
    });
}

test.each([
    ['Trial, 14 days left', { connectorState: 'trial' }],
    ['Licensed until Mar 2, 2028', { connectorState: 'licensed', licenseEndsAt: '2028-03-02T12:00:00' }],
    ['License needed', { connectorState: 'expired' }],
    ['Connection lost', { connectorState: 'unauthorized' }],
])('a location card shows "%s"', async (expectedLabel, location) => {
    await renderLocations({ location });

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('a failed list recovers on retry', async () => {
    const api = await renderLocations({ routes: { 'GET /locations': failWithNetworkError } });
    await screen.findByText("Can't reach server");
    api.setRoutes({ 'GET /locations': { items: [buildLocation()] } });

    await pressButton('Try again');

    expect(await screen.findByText('42 devices · synced just now')).toBeOnTheScreen();
});

test('a location is removed only after a confirmation that names its panels', async () => {
    const api = await renderLocations({
        location: { panelCount: 3 },
        routes: { 'DELETE /locations/:id': null },
    });
    await pressButton('Options for Maple Street');
    await pressButton('Remove');
    expect(screen.getByText(/deletes its 3 panels/)).toBeOnTheScreen();
    expect(api.getRequests('DELETE /locations/location-1')).toEqual([]);
    api.setRoutes({ 'GET /locations': { items: [] } });

    await pressButton('Remove location');

    expect(await screen.findByText('No location linked yet')).toBeOnTheScreen();
    expect(api.getRequests('DELETE /locations/location-1')).toHaveLength(1);
});

test('a failed rename keeps the typed name', async () => {
    await renderLocations({ routes: { 'PATCH /locations/:id': failWithNetworkError } });
    await pressButton('Options for Maple Street');
    await pressButton('Rename');

    await enterText('Name', 'Lake cabin');
    await pressButton('Save');

    expect(await screen.findByText("Can't reach server")).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lake cabin');
});

test('devices are listed by room, with unassigned ones last', async () => {
    await renderDevices();

    const texts = await screen.findAllByText(/^(Bedroom|Kitchen|No room|Kettle|Pump|Radio)$/);

    expect(texts.map(({ props }) => props.children)).toEqual([
        'Bedroom',
        'Radio',
        'Kitchen',
        'Kettle',
        'No room',
        'Pump',
    ]);
});

test('the device search also matches rooms', async () => {
    await renderDevices();

    await enterText('Search 3 devices', ' KITCH ');

    expect(screen.getByText('Kettle')).toBeOnTheScreen();
    expect(screen.queryByText('Radio')).toBeNull();
});

test('a link to a removed location says so', async () => {
    await renderLocations({ url: '/locations/removed-location' });

    expect(await screen.findByText('Location not found')).toBeOnTheScreen();
});
