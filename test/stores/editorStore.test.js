import * as fc from 'fast-check';
import pick from 'lodash/pick';
import range from 'lodash/range';
import { createEditorActions } from '../../stores/editorActions';
import { getEditorStore, useEditorPinStore } from '../../stores/editorStore';
import { clearSession } from '../../stores/session';
import { useToastStore } from '../../stores/toast';
import { findTile } from '../../utils/editor/operations';
import { createTemplate } from '../../utils/editor/tileTemplates';
import { sortByPosition } from '../../utils/gridPacking';
import { createErrorResponse, failWithNetworkError, installFakeApi } from '../support/fakeApi';
import { buildStoredTile, createEditorServer, LAMP, LOCK } from '../support/fakeEditorApi';

const CLOCK = createTemplate('clock');
const PIN = '1234';

function openEditor() {
    const server = createEditorServer([buildStoredTile(LAMP, 0), buildStoredTile(LOCK, 1, { pin: PIN })]);
    const store = getEditorStore(server.getSnapshot());
    store.open();
    return {
        server,
        store,
        api: installFakeApi(server.routes),
        actions: createEditorActions(store),
        getTile: (tileId) => findTile(store.getState().draft, tileId),
    };
}

const waitForSaves = () => jest.advanceTimersByTimeAsync(30_000);

beforeEach(async () => {
    jest.useFakeTimers();
    await clearSession();
});

describe('saving', () => {
    test('a rename in a stale editor keeps the move that another editor made', async () => {
        const { server, api, actions, getTile } = openEditor();
        server.routes['PATCH /panels/:id/layout']({ body: { tiles: [{ id: 'lamp-tile', y: 2 }] } });
        actions.updateTile('lamp-tile', { label: 'Reading' });
        await waitForSaves();

        expect(api.getRequests('PATCH /tiles/:id')[0].body).toEqual({ label: 'Reading' });
        expect(getTile('lamp-tile')).toMatchObject({ label: 'Reading', y: 2 });
    });

    test('a move sends only the tiles that moved', async () => {
        const { api, actions } = openEditor();
        actions.placeTile('lamp-tile', { y: 1 });
        await waitForSaves();
        const expectedBody = { tiles: [{ id: 'lamp-tile', x: 0, y: 1, w: 1, h: 1 }] };
        expect(api.getRequests('PATCH /panels/:id/layout')[0].body).toEqual(expectedBody);
    });

    test.each([0, 30_000])('an older snapshot %i ms after an edit does not revert it', async (delayMs) => {
        const { server, store, actions, getTile } = openEditor();
        const olderSnapshot = server.getSnapshot();
        actions.updateTile('lamp-tile', { label: 'Reading' });
        await jest.advanceTimersByTimeAsync(delayMs);
        store.receiveSnapshot(olderSnapshot);
        expect(getTile('lamp-tile').label).toBe('Reading');
    });

    test('a retry after a lost response adds no second tile', async () => {
        const { server, api, actions } = openEditor();
        const createTile = jest.fn(server.routes['POST /tiles']).mockImplementationOnce((request) => {
            server.routes['POST /tiles'](request);
            failWithNetworkError();
        });
        api.setRoutes({ 'POST /tiles': createTile });
        actions.addTiles([CLOCK]);
        await waitForSaves();

        expect(createTile).toHaveBeenCalledTimes(2);
        expect(server.getSnapshot().tiles).toHaveLength(3);
    });

    test('a refused edit is reverted alone, and leaves nothing to undo', async () => {
        const { store, api, actions, getTile } = openEditor();
        api.setRoutes({ 'PATCH /panels/:id/layout': () => createErrorResponse(409, 'tileOverlap') });
        actions.placeTile('lamp-tile', { y: 1 });
        actions.updateTile('lamp-tile', { label: 'Reading' });
        await waitForSaves();

        expect(getTile('lamp-tile')).toMatchObject({ y: 0, label: 'Reading' });
        expect(store.getState().undoStack).toHaveLength(1);
    });

    test('an edit made during an outage is saved after the editor closes', async () => {
        const { server, store, api, actions } = openEditor();
        api.setRoutes({ 'PATCH /tiles/:id': failWithNetworkError });
        actions.updateTile('lamp-tile', { label: 'Reading' });
        store.close();
        await waitForSaves();
        api.setRoutes(server.routes);
        await waitForSaves();
        expect(server.tilesById['lamp-tile'].label).toBe('Reading');
    });

    test('nothing is sent after sign-out', async () => {
        const { api, actions } = openEditor();
        actions.updateTile('lamp-tile', { label: 'Reading' });
        await clearSession();
        await waitForSaves();
        expect(api.getRequests('PATCH /tiles/:id')).toEqual([]);
    });

    test('tiles beyond the limit are refused with a message', () => {
        const { actions } = openEditor();
        expect(actions.addTiles(range(199).map(() => CLOCK))).toEqual([]);
        expect(useToastStore.getState().toast.title).toBe('A panel holds up to 200 tiles.');
    });
});

describe('undo and redo', () => {
    test('a typed label is one step', () => {
        const { actions, getTile } = openEditor();
        ['R', 'Re', 'Red'].forEach((label) => actions.updateTile('lamp-tile', { label }));
        actions.undo();
        expect(getTile('lamp-tile').label).toBeUndefined();
        actions.redo();
        expect(getTile('lamp-tile').label).toBe('Red');
    });

    test('a new edit discards the redo steps', () => {
        const { actions, getTile } = openEditor();
        actions.placeTile('lamp-tile', { y: 1 });
        actions.undo();
        actions.placeTile('lamp-tile', { y: 2 });
        actions.redo();
        expect(getTile('lamp-tile').y).toBe(2);
    });

    test('any sequence of edits can be undone and redone', () => {
        const editors = [
            (actions) => actions.addTiles([CLOCK, CLOCK]),
            (actions, tile) => actions.duplicateTile(tile),
            (actions, tile) => actions.removeTile(tile),
            (actions, tile, value) =>
                actions.placeTile(tile.id, { x: value % 3, y: value % 4, h: (value % 2) + 1 }),
            (actions, tile, value) => actions.updateTile(tile.id, { label: String(value) }),
            (actions, _tile, value) => actions.setColumns((value % 5) + 2),
        ];
        const edits = fc.array(fc.tuple(fc.nat(editors.length - 1), fc.nat(), fc.nat()), { maxLength: 20 });
        const property = fc.property(edits, (editSequence) => {
            clearSession();
            const { store, actions } = openEditor();
            const getLayout = () =>
                sortByPosition(store.getState().draft.tiles).map((tile) =>
                    pick(tile, ['id', 'x', 'y', 'w', 'h', 'label', 'pinLength']),
                );
            const initialLayout = getLayout();
            for (const [editorIndex, tileIndex, value] of editSequence) {
                const { tiles } = store.getState().draft;
                editors[tiles.length > 0 ? editorIndex : 0](actions, tiles[tileIndex % tiles.length], value);
            }
            const editedLayout = getLayout();

            editSequence.forEach(actions.undo);
            expect(getLayout()).toEqual(initialLayout);
            editSequence.forEach(actions.redo);
            expect(getLayout()).toEqual(editedLayout);
        });
        fc.assert(property, { seed: 4, numRuns: 50 });
    });
});

describe('a PIN', () => {
    test.each([
        ['a rename', ({ actions }) => actions.updateTile('lock-tile', { label: 'Porch' })],
        ['a resize', ({ actions }) => actions.placeTile('lock-tile', { w: 2 })],
        ['a removal', ({ actions, getTile }) => actions.removeTile(getTile('lock-tile'))],
    ])('survives %s and its undo', async (_name, editTile) => {
        const editor = openEditor();
        editor.server.grantedTileIds.add('lock-tile');
        editTile(editor);
        await waitForSaves();
        editor.actions.undo();
        await waitForSaves();

        expect(editor.server.tilesById['lock-tile'].pin).toBe(PIN);
        expect(editor.getTile('lock-tile').pinLength).toBe(PIN.length);
    });

    test('is copied to a duplicate, also across undo and redo', async () => {
        const { server, actions, getTile } = openEditor();
        const [copy] = actions.duplicateTile(getTile('lock-tile'));
        server.grantedTileIds.add(copy.id);
        actions.undo();
        actions.redo();
        await waitForSaves();
        expect(server.tilesById[copy.id]).toMatchObject({ pin: PIN, isRemoved: null });
    });

    test('is not removed by undo, even when the server would allow it', async () => {
        const { server, actions, getTile } = openEditor();
        server.grantedTileIds.add('lamp-tile');
        actions.setPin(getTile('lamp-tile'), PIN);
        actions.undo();
        await waitForSaves();
        expect(server.tilesById['lamp-tile'].pin).toBe(PIN);
    });

    test('that a second tile inherits on the server guards the undo of adding it', async () => {
        const { server, api, actions } = openEditor();
        api.setRoutes({
            'POST /tiles': ({ body }) => server.routes['POST /tiles']({ body: { pin: PIN, ...body } }),
        });
        const [tile] = actions.addTiles([
            createTemplate('device', { deviceId: LOCK.id, ...LOCK.tileOptions[0] }),
        ]);
        actions.undo();
        await waitForSaves();
        expect(useEditorPinStore.getState().prompt.tile).toMatchObject({
            id: tile.id,
            pinLength: PIN.length,
        });
    });

    test.each([
        ['clearing it', (actions, tile) => actions.setPin(tile, null)],
        ['changing it', (actions, tile) => actions.setPin(tile, '99999')],
        ['removing its tile', (actions, tile) => actions.removeTile(tile)],
        ['retargeting its tile', (actions, tile) => actions.updateTile(tile.id, { deviceId: LAMP.id })],
    ])('blocks %s when the editor closes at the prompt', async (_name, editTile) => {
        const { store, actions, getTile } = openEditor();
        const expectedTile = getTile('lock-tile');
        editTile(actions, expectedTile);
        await waitForSaves();
        store.close();
        await waitForSaves();

        expect(getTile('lock-tile')).toEqual(expectedTile);
        expect(useToastStore.getState().toast.message).toBe("Enter this tile's PIN first.");
    });
});
