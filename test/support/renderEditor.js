import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createEditorServer } from './fakeEditorApi';
import { advanceTime, renderApp } from './renderApp';

// Longer than the save debounce and a sheet's closing animation.
const SETTLE_DURATION_MS = 500;
// An open sheet hides the screen behind it from queries.
const QUERY_OPTIONS = { includeHiddenElements: true };

export function fireLayout(testId) {
    fireEvent(screen.getByTestId(testId, QUERY_OPTIONS), 'layout', {
        nativeEvent: { layout: Dimensions.get('window') },
    });
}

/** Opens the editor of a panel that holds `tiles`. Resolves to the fake `api` and its `server` state. */
export async function renderEditor(tiles, routes) {
    const server = createEditorServer(tiles);
    const api = await renderApp('/panels/panel-1/edit', { routes: { ...server.routes, ...routes } });
    await screen.findByTestId('editor-viewport', QUERY_OPTIONS);
    fireLayout('editor-viewport');
    return { api, server };
}

export async function pressControl(name, role = 'button') {
    fireEvent.press(await screen.findByRole(role, { name }));
    await advanceTime(SETTLE_DURATION_MS);
}

export async function enterText(label, text) {
    fireEvent(await screen.findByLabelText(label), 'focus');
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceTime(SETTLE_DURATION_MS);
}

export async function openTileSettings(tileName) {
    await pressControl(tileName);
    await pressControl('Edit tile');
}
