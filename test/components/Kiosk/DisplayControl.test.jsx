import { NavigationBar } from 'expo-navigation-bar';
import { Platform } from 'react-native';
import { pressButton } from '../../support/interactions';
import { renderKiosk } from '../../support/renderKiosk';

test("leaving kiosk mode restores Android's navigation bar", async () => {
    const setHidden = jest.spyOn(NavigationBar, 'setHidden').mockImplementation(() => {});
    await renderKiosk();
    await pressButton('Exit kiosk mode');
    expect(setHidden.mock.calls.flat()).toEqual(Platform.select({ android: [true, false], ios: [] }));
});
