import { randomUUID } from 'expo-crypto';
import isEmpty from 'lodash/isEmpty';
import { MAX_TILE_COUNT } from '../constants/limits';
import { fitTilesToColumns, placeTile, positionNewTiles, reorderTiles } from '../utils/editor/gridEditing';
import { createLayoutOperations, findTile, pickChangedFields } from '../utils/editor/operations';
import { showErrorToast } from './toast';

/** Fields that change many times in a row, by typing or stepping, and count as one edit. */
const CONTINUOUS_FIELDS = ['label', 'colorOverride', 'name', 'tileSizePx', 'spacerPx', 'fontScale'];

function getMergeKey(recordId, changes) {
    const [field] = Object.keys(changes);
    return CONTINUOUS_FIELDS.includes(field) ? `${recordId}:${field}` : undefined;
}

/** Returns the user's editing actions, each of which commits operations to `editorStore`. */
export function createEditorActions({ getState, commit, undo, redo }) {
    function commitLayout(getTiles, columns) {
        const { draft } = getState();
        commit(createLayoutOperations(draft, getTiles(draft.tiles, draft.panel.columns), columns));
    }

    /** Returns the tiles that were added: none if they would exceed MAX_TILE_COUNT. */
    function insertTiles(templates, startCell, operation) {
        const { panel, tiles } = getState().draft;
        if (tiles.length + templates.length > MAX_TILE_COUNT) {
            showErrorToast({ code: 'tileLimit', limit: MAX_TILE_COUNT });
            return [];
        }
        const identifiedTiles = templates.map((template) => ({ ...template, id: randomUUID() }));
        const newTiles = positionNewTiles(tiles, identifiedTiles, panel.columns, startCell);
        commit(newTiles.map((tile) => ({ ...operation, tile })));
        return newTiles;
    }

    return {
        undo,
        redo,
        addTiles: (templates, startCell) => insertTiles(templates, startCell, { type: 'addTile' }),
        duplicateTile: (tile) => insertTiles([tile], tile, { type: 'duplicateTile', sourceTileId: tile.id }),
        removeTile: (tile) => commit([{ type: 'removeTile', tile }]),
        restoreTile(tile) {
            if (!findTile(getState().draft, tile.id)) commit([{ type: 'restoreTile', tile }]);
        },
        setPin: (tile, pin) => commit([{ type: 'setPin', tile, pin }]),
        placeTile(tileId, area) {
            commitLayout((tiles, columns) => placeTile(tiles, tileId, area, columns));
            return findTile(getState().draft, tileId);
        },
        reorderTiles: (fromIndex, toIndex) =>
            commitLayout((tiles, columns) => reorderTiles(tiles, fromIndex, toIndex, columns)),
        setColumns: (columns) => commitLayout((tiles) => fitTilesToColumns(tiles, columns), columns),
        updateTile(tileId, changes) {
            const tile = findTile(getState().draft, tileId);
            if (!tile || isEmpty(pickChangedFields(tile, changes))) return;
            commit([{ type: 'updateTile', tile, changes }], getMergeKey(tileId, changes));
        },
        updatePanel(changes) {
            const { panel } = getState().draft;
            if (isEmpty(pickChangedFields(panel, changes))) return;
            commit([{ type: 'updatePanel', changes }], getMergeKey(panel.id, changes));
        },
    };
}
