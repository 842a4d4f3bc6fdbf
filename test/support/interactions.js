import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

/** Waits for the control, presses it, and flushes the requests that this starts. */
export async function pressControl(role, name) {
    fireEvent.press(await screen.findByRole(role, { name }));
    await advanceTime(0);
}

export function pressButton(name) {
    return pressControl('button', name);
}

export async function enterText(label, text) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
    await advanceTime(0);
}
