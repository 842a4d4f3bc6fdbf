import { screen } from '@testing-library/react-native';
import { advanceTime, setWindowSize } from '../../support/renderApp';
import { isKioskShown, MINUTE_MS, renderKiosk } from '../../support/renderKiosk';
import { getButton, pressButton } from '../../support/renderPanel';

test('a panel that nearly fills the screen is stretched in kiosk mode', async () => {
    setWindowSize(390, 240);
    await renderKiosk({ entryPanelId: null }, { url: '/panels/panel-1' });
    expect(getButton('Coffee, Off')).toHaveStyle({ height: 110 });
    await pressButton('Full-screen kiosk mode');
    expect(getButton('Coffee, Off')).toHaveStyle({ height: 138 });
});

test('the panel recovers from a network loss without a touch', async () => {
    const server = await renderKiosk();
    await server.setOnline(false);
    await advanceTime(10 * MINUTE_MS);
    await server.setOnline(true);
    await server.sendValues('coffee', { switch: 'on' });
    expect(getButton('Coffee, On')).toBeEnabled();
});

test('the panel recovers from a render error without a touch', async () => {
    const errorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
    const server = await renderKiosk();
    await server.sendEvent('snapshot', { ...server.snapshot, panel: { ...server.snapshot.panel, name: {} } });
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(isKioskShown()).toBe(true);

    await advanceTime(5000);
    expect(await screen.findByRole('button', { name: 'Coffee, Off' })).toBeEnabled();
    errorSpy.mockRestore();
});
