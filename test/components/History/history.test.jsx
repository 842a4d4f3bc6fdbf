import { screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../support/fakeApi';
import { buildContactSensor, buildDeviceTile, withTile } from '../../support/panelFixtures';
import { advanceTime } from '../../support/renderApp';
import { createPanelServer, getButton, pressButton } from '../../support/renderPanel';

const HISTORY_ROUTE = 'GET /panels/:id/history';

const buildMeter = (w) => withTile(buildDeviceTile('Home power', 'reading', { power: [600, 'W'] }), { w });

/** The values are one hour apart, and the last is an hour old. */
function buildHistory({ tile }, values) {
    const points = values.map((value, index) => ({
        value,
        at: new Date(Date.now() - (values.length - index) * 3_600_000).toISOString(),
    }));
    return { items: [{ ...tile, points }] };
}

async function renderHistory(entry, historyRoute) {
    const server = createPanelServer([entry]);
    await server.openPanel({ [HISTORY_ROUTE]: historyRoute });
    await advanceTime(100);
    return server;
}

describe('history', () => {
    test.each([
        [1, 0],
        [2, 1],
    ])('a reading tile of width %i has %i charts', async (w, expectedCount) => {
        await renderHistory(buildMeter(w), buildHistory(buildMeter(w), [400, 600]));
        expect(screen.queryAllByTestId('lineChart')).toHaveLength(expectedCount);
    });

    test("a live event extends the sheet's chart with no further request", async () => {
        const server = await renderHistory(buildMeter(1), buildHistory(buildMeter(1), [400, 600]));
        await pressButton(/^Home power/);
        expect(screen.getByText('Low 400 W · High 600 W')).toBeOnTheScreen();

        await server.sendValues('home-power', { power: 1240 });
        expect(screen.getByText('Low 400 W · High 1.24 kW')).toBeOnTheScreen();
        expect(server.api.getRequests(HISTORY_ROUTE)).toHaveLength(1);
    });

    test("a door's sheet lists its changes, live ones included", async () => {
        const entry = buildContactSensor('closed');
        const server = await renderHistory(entry, buildHistory(entry, ['open', 'closed']));
        await pressButton(/^Patio door/);
        await server.sendValues('patio-door', { contact: 'open' });
        expect(screen.getAllByText(/\d:\d\d/)).toHaveLength(3);
    });

    test('a reconnection loads what was missed', async () => {
        const server = await renderHistory(buildMeter(2), buildHistory(buildMeter(2), [400, 600]));
        await server.setOnline(false);
        expect(screen.getByTestId('lineChart')).toBeOnTheScreen();

        await server.setOnline(true);
        await advanceTime(100);
        expect(server.api.getRequests(HISTORY_ROUTE)).toHaveLength(2);
    });

    test('a failed request leaves the tile working, and is repeated later', async () => {
        const server = await renderHistory(buildMeter(2), () => createErrorResponse(500, 'internal'));
        await advanceTime(5_000);
        expect(getButton('Home power, 600 W')).toBeOnTheScreen();

        server.api.setRoutes({ [HISTORY_ROUTE]: buildHistory(buildMeter(2), [400, 600]) });
        await advanceTime(61_000);
        expect(await screen.findByTestId('lineChart')).toBeOnTheScreen();
    });
});
