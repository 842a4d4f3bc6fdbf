import { screen } from '@testing-library/react-native';
import { buildLocation, buildPanelSummary } from '../support/fixtures';
import { advanceTime, renderApp } from '../support/renderApp';

const LABELS_BY_STATE = { expired: 'License needed', unauthorized: 'Connection lost' };

test.each(['/locations', '/panels'])('%s shows a new connector state within 10 seconds', async (url) => {
    const location = buildLocation({ connectorState: 'trial' });
    await renderApp(url, {
        routes: { 'GET /locations': { items: [location] }, 'GET /panels': { items: [buildPanelSummary()] } },
    });
    await screen.findByText(/^Trial/);

    for (const [connectorState, expectedLabel] of Object.entries(LABELS_BY_STATE)) {
        location.connectorState = connectorState;
        await advanceTime(10_000);
        expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
    }
});
