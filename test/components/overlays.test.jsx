import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import AppText from '../../components/AppText';
import Sheet from '../../components/Sheet';
import { DURATIONS_MS } from '../../constants/tokens';
import { confirmAction } from '../../stores/confirmation';
import { showToast } from '../../stores/toast';
import { advanceTime, renderWithProviders } from '../support/renderApp';

function ScreenWithSheet() {
    const [isOpen, setIsOpen] = useState(true);
    return (
        <>
            <AppText>Screen text</AppText>
            {isOpen && <Sheet title="Sheet title" onClose={() => setIsOpen(false)} />}
        </>
    );
}

function openConfirmation(options) {
    let result;
    act(() => {
        result = confirmAction({ title: 'Delete it?', confirmLabel: 'Delete', ...options });
    });
    return result;
}

async function dragSheet(translationY) {
    await act(async () =>
        fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY, velocityY: 0 }]),
    );
    await advanceTime(0);
    await advanceTime(DURATIONS_MS.long);
}

beforeEach(async () => {
    jest.spyOn(BackHandler, 'addEventListener');
    renderWithProviders(<ScreenWithSheet />);
    await advanceTime(0);
});

test('a sheet hides the screen from screen readers until it closes', async () => {
    expect(screen.queryByText('Screen text')).toBeNull();

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(await screen.findByText('Screen text')).toBeOnTheScreen();
});

test('Back closes only the top overlay', async () => {
    const result = openConfirmation();
    const [, handleBackPress] = BackHandler.addEventListener.mock.lastCall;

    await act(async () => handleBackPress());

    await expect(result).resolves.toBe(false);
    expect(screen.getByText('Sheet title')).toBeOnTheScreen();
});

test('a confirmation resolves to true when its button is pressed', async () => {
    const result = openConfirmation();

    fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

    await expect(result).resolves.toBe(true);
});

test('a delayed confirmation ignores the second tap of a double tap', async () => {
    openConfirmation({ confirmDelayMs: 500 });
    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();

    await advanceTime(500);

    expect(screen.getByRole('button', { name: 'Delete' })).toBeEnabled();
});

test('a long drag on the handle closes the sheet', async () => {
    await dragSheet(150);

    expect(screen.queryByText('Sheet title')).toBeNull();
});

test('a short drag on the handle leaves the sheet open', async () => {
    await dragSheet(40);

    expect(screen.getByText('Sheet title')).toBeOnTheScreen();
});

test('an overlay that opens while the keyboard is visible stays above it', async () => {
    const host = screen.getByTestId('overlay-host');
    const showEventName = Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' });
    fireEvent(host, 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height: 844 } } });
    await act(async () => DeviceEventEmitter.emit(showEventName, { endCoordinates: { screenY: 544 } }));

    openConfirmation();

    expect(within(host).getByText('Delete it?')).toBeOnTheScreen();
    expect(host).toHaveStyle({ paddingBottom: 300 });
});

test('a toast disappears after its duration', async () => {
    act(() => showToast({ title: 'Saved' }));
    expect(screen.getByText('Saved')).toBeOnTheScreen();

    await advanceTime(3000);

    expect(screen.queryByText('Saved')).toBeNull();
});
