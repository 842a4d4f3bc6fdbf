import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../support/fakeApi';
import { buildLocation, buildPanelSummary } from '../../support/fixtures';
import { enterText, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const PANELS = [
    buildPanelSummary({
        id: 'panel-4',
        name: 'Lake cabin',
        locationId: 'other',
        role: 'viewer',
        shareId: 'share-1',
    }),
    buildPanelSummary({ id: 'panel-3', name: 'Guests', locationId: 'location-2', locationName: 'Studio' }),
    buildPanelSummary({ id: 'panel-1', name: 'Downstairs', tileCount: 26 }),
    buildPanelSummary({ id: 'panel-2', name: 'Bedside' }),
];
const LOCATIONS = [buildLocation(), buildLocation({ id: 'location-2', name: 'Studio' })];

function renderPanelsHome(routes) {
    return renderApp('/panels', {
        routes: { 'GET /panels': { items: PANELS }, 'GET /locations': { items: LOCATIONS }, ...routes },
    });
}

async function chooseAction(panelName, actionLabel) {
    await pressButton(`Options for ${panelName}`);
    await pressButton(actionLabel);
}

test('panels are grouped by location, with shared ones last', async () => {
    const expectedTexts = [
        'Maple Street',
        'Downstairs',
        'Bedside',
        'Studio',
        'Guests',
        'Shared with me',
        'Lake cabin',
    ];
    await renderPanelsHome();

    const texts = await screen.findAllByText(new RegExp(`^(${expectedTexts.join('|')})$`));

    expect(texts.map(({ props }) => props.children)).toEqual(expectedTexts);
});

test('going offline keeps the cards and shows a banner', async () => {
    await renderPanelsHome();
    await screen.findByText('Downstairs');

    act(() => onlineManager.setOnline(false));

    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
    expect(screen.getByText('Downstairs')).toBeOnTheScreen();
});

test('a rename sends the trimmed name and updates the list', async () => {
    const renamedPanel = buildPanelSummary({ name: 'Ground floor' });
    const api = await renderPanelsHome({ 'PATCH /panels/:id': renamedPanel });
    await chooseAction('Downstairs', 'Rename');
    api.setRoutes({ 'GET /panels': { items: [renamedPanel] } });

    await enterText('Name', '  Ground floor ');
    await pressButton('Save');

    expect(await screen.findByText('Ground floor')).toBeOnTheScreen();
    expect(api.getRequests('PATCH /panels/panel-1')).toMatchObject([{ body: { name: 'Ground floor' } }]);
});

test('duplicating past the limit names the limit', async () => {
    await renderPanelsHome({
        'POST /panels/panel-1/duplicate': () => createErrorResponse(409, 'panelLimit', { limit: 50 }),
    });

    await chooseAction('Downstairs', 'Duplicate');

    expect(await screen.findByText(/up to 50 panels/)).toBeOnTheScreen();
});

test('canceling a deletion sends nothing', async () => {
    const api = await renderPanelsHome();
    await chooseAction('Downstairs', 'Delete');
    expect(screen.getByText(/its 26 tiles/)).toBeOnTheScreen();

    await pressButton('Cancel');

    expect(api.getRequests('DELETE /panels/:id')).toEqual([]);
});

test('deleting a PIN-protected panel succeeds after an emailed code', async () => {
    const api = await renderPanelsHome({
        'DELETE /panels/panel-1': () => createErrorResponse(403, 'recentSignInRequired'),
        'POST /auth/verification-codes': { expiresAt: '2027-01-01T00:10:00Z' },
        'POST /auth/verifications': null,
    });
    await chooseAction('Downstairs', 'Delete');
    await pressButton('Delete panel');
    await pressButton('Email me a code');
    api.setRoutes({ 'DELETE /panels/panel-1': null });

    await enterText('Six-digit code', '123456');

    expect(await screen.findByText('Panel deleted')).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/verifications')).toMatchObject([{ body: { code: '123456' } }]);
});

test("reordering saves the order of that location's panels", async () => {
    const api = await renderPanelsHome({ 'PUT /panels/order': null });
    await chooseAction('Downstairs', 'Reorder panels');

    await pressButton('Move Bedside up');
    await pressButton('Save order');

    expect(api.getRequests('PUT /panels/order')).toMatchObject([
        { body: { panelIds: ['panel-2', 'panel-1'] } },
    ]);
});

test('closing an unsaved order asks first', async () => {
    await renderPanelsHome();
    await chooseAction('Downstairs', 'Reorder panels');

    await pressButton('Move Bedside up');
    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('leaving a shared panel revokes its share', async () => {
    const api = await renderPanelsHome({ 'DELETE /shares/:id': null });
    await chooseAction('Lake cabin', 'Leave');

    await pressButton('Leave panel');

    expect(api.getRequests('DELETE /shares/share-1')).toHaveLength(1);
});
