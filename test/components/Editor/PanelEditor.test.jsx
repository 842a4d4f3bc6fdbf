import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createErrorResponse, failWithNetworkError } from '../../support/fakeApi';
import { buildStoredTile, createEditorServer, LAMP, LOCK } from '../../support/fakeEditorApi';
import { advanceTime, renderApp, setWindowSize } from '../../support/renderApp';
import { pressControl, renderEditor } from '../../support/renderEditor';

const TILES = [buildStoredTile(LAMP, 0), buildStoredTile(LOCK, 1)];

async function dragPointer(start, delta, finalState = State.END) {
    const gesture = getByGestureTestId('tile-hold');
    const touch = { ...start, absoluteX: start.x, absoluteY: start.y };
    const end = { absoluteX: start.x + delta.x, absoluteY: start.y + delta.y };
    await act(async () => {
        // fireGestureHandler sends no touch events.
        gesture.handlers.onTouchesDown({ numberOfTouches: 1, changedTouches: [touch] }, { fail: jest.fn() });
        fireGestureHandler(gesture, [
            { state: State.BEGAN },
            { state: State.ACTIVE },
            end,
            { ...end, state: finalState },
        ]);
    });
    await advanceTime(500);
}

async function runAccessibilityAction(tileName, actionName) {
    fireEvent(screen.getByRole('button', { name: tileName }), 'accessibilityAction', {
        nativeEvent: { actionName },
    });
    await advanceTime(0);
}

test('dragging a tile onto its neighbor swaps them', async () => {
    const { server } = await renderEditor(TILES);
    await dragPointer({ x: 50, y: 50 }, { x: 120, y: 0 });
    expect(server.tilesById).toMatchObject({ 'lamp-tile': { x: 1 }, 'lock-tile': { x: 0 } });
});

test('a drag that the system cancels changes nothing', async () => {
    await renderEditor(TILES);
    await dragPointer({ x: 50, y: 50 }, { x: 120, y: 0 }, State.CANCELLED);
    expect(screen.getByLabelText(/Floor lamp.*column 1/)).toBeOnTheScreen();
});

test('a hold that activates over a free cell moves no tile', async () => {
    const { api } = await renderEditor(TILES);
    await dragPointer({ x: 50, y: 300 }, { x: 120, y: 0 });
    expect(api.getRequests('PATCH /panels/:id/layout')).toEqual([]);
});

test('dragging the handle of the selected tile resizes it', async () => {
    const { server } = await renderEditor(TILES);
    await pressControl(/Floor lamp/);
    await dragPointer({ x: 105, y: 105 }, { x: 120, y: 120 });
    expect(server.tilesById).toMatchObject({ 'lamp-tile': { w: 2, h: 2 }, 'lock-tile': { x: 2 } });
});

test('an accessibility action moves a tile, and the header undoes and redoes it', async () => {
    const { server } = await renderEditor(TILES);
    await runAccessibilityAction(/Floor lamp/, 'moveDown');
    await pressControl('Undo');
    expect(server.tilesById['lamp-tile'].y).toBe(0);
    await pressControl('Redo');
    expect(server.tilesById['lamp-tile'].y).toBe(1);
});

test('the list view reorders tiles', async () => {
    const { server } = await renderEditor(TILES);
    await pressControl('Show as list');
    fireEvent(screen.getByTestId('tile-list'), 'reorder', { from: 1, to: 0 });
    await advanceTime(0);
    expect(server.tilesById).toMatchObject({ 'lamp-tile': { x: 1 }, 'lock-tile': { x: 0 } });
});

test('an outage shows "Saving…" until a retry succeeds', async () => {
    const { api, server } = await renderEditor(TILES, { 'PATCH /panels/:id/layout': failWithNetworkError });
    await runAccessibilityAction(/Floor lamp/, 'moveDown');
    expect(screen.getByText('Saving…')).toBeOnTheScreen();
    expect(screen.getByText(/Can't reach server/)).toBeOnTheScreen();

    api.setRoutes(server.routes);
    expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

test('a refused move is reverted with its reason', async () => {
    await renderEditor(TILES, { 'PATCH /panels/:id/layout': () => createErrorResponse(409, 'tileOverlap') });
    await runAccessibilityAction(/Floor lamp/, 'moveDown');
    expect(screen.getByText('Another tile is already there.')).toBeOnTheScreen();
    expect(screen.getByLabelText(/Floor lamp.*row 1/)).toBeOnTheScreen();
});

test('a wide screen docks the settings and keeps the grid usable', async () => {
    setWindowSize(1280, 800);
    await renderEditor(TILES);
    await pressControl(/Floor lamp/);
    await pressControl(/Front door/);
    expect(screen.getByText('Hall · Front door')).toBeOnTheScreen();
});

test('a failed load offers a retry', async () => {
    const api = await renderApp('/panels/panel-1/edit', {
        routes: { 'GET /panels/:id/snapshot': failWithNetworkError },
    });
    await screen.findByText("Can't reach server");
    api.setRoutes(createEditorServer(TILES).routes);
    await pressControl('Try again');
    expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('a member is sent to Panel View', async () => {
    const server = createEditorServer(TILES);
    server.panel.role = 'member';
    await renderApp('/panels/panel-1/edit', { routes: server.routes });
    expect(await screen.findByText('Downstairs')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add tile' })).toBeNull();
});

test('Back closes the docked settings and stays in the editor', async () => {
    jest.spyOn(BackHandler, 'addEventListener');
    setWindowSize(1280, 800);
    await renderEditor(TILES);
    await pressControl(/Floor lamp/);
    const [, handleBackPress] = BackHandler.addEventListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(screen.queryByText('Edit tile')).toBeNull();
    expect(screen.getByText('Done')).toBeOnTheScreen();
});

test('the list view of an empty panel says what to do', async () => {
    await renderEditor([]);
    await pressControl('Close');
    await pressControl('Show as list');
    expect(screen.getByText('No tiles yet')).toBeOnTheScreen();
});
