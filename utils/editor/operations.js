import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import isMatch from 'lodash/isMatch';
import isNil from 'lodash/isNil';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import omitBy from 'lodash/omitBy';
import pickBy from 'lodash/pickBy';
import { positionNewTiles } from './gridEditing';

/*
 * An operation is one change to a draft (`{panel, tiles}`) and one API request. Applying it is
 * idempotent, because a snapshot can contain the change before the request's response arrives.
 */

export function getPosition({ id, x, y, w, h }) {
    return { id, x, y, w, h };
}

/** Applies PATCH semantics: a null in `changes` clears the field. */
function mergeChanges(record, changes) {
    return isMatch(record, changes) ? record : omitBy({ ...record, ...changes }, isNil);
}

function getPreviousValues(record, changes) {
    return mapValues(changes, (_value, field) => record[field] ?? null);
}

export function findTile(draft, tileId) {
    return draft.tiles.find((tile) => tile.id === tileId);
}

function changeTiles(draft, changesById) {
    const tiles = draft.tiles.map((tile) => mergeChanges(tile, changesById[tile.id] ?? {}));
    return { ...draft, tiles };
}

const TILE_INSERTION = {
    apply(draft, { tile }) {
        if (findTile(draft, tile.id)) return draft;
        const newTiles = positionNewTiles(draft.tiles, [tile], draft.panel.columns, tile);
        return { ...draft, tiles: [...draft.tiles, ...newTiles] };
    },
    invert: (_draft, { tile }) => ({ type: 'removeTile', tile }),
};

const OPERATION_TYPES = {
    addTile: TILE_INSERTION,
    duplicateTile: TILE_INSERTION,
    restoreTile: TILE_INSERTION,
    removeTile: {
        apply: (draft, { tile }) => ({ ...draft, tiles: draft.tiles.filter(({ id }) => id !== tile.id) }),
        // Restoring, unlike creating again, keeps the PIN.
        invert: (draft, { tile }) => ({ type: 'restoreTile', tile: findTile(draft, tile.id) ?? tile }),
    },
    updateTile: {
        apply: (draft, { tile, changes }) => changeTiles(draft, { [tile.id]: changes }),
        invert: (draft, { tile, changes }) => ({
            type: 'updateTile',
            tile,
            changes: getPreviousValues(findTile(draft, tile.id) ?? tile, changes),
        }),
    },
    setPin: {
        apply: (draft, { tile, pin }) =>
            changeTiles(draft, { [tile.id]: { pinLength: pin?.length ?? null } }),
        // Undo must never remove a PIN, and the client does not know the previous one.
        invert: () => null,
    },
    updateLayout: {
        apply: (draft, { positions, changes }) => ({
            ...changeTiles(draft, keyBy(positions, 'id')),
            panel: mergeChanges(draft.panel, changes),
        }),
        invert: (draft, { positions, changes }) => ({
            type: 'updateLayout',
            positions: positions.flatMap(({ id }) => findTile(draft, id) ?? []).map(getPosition),
            changes: getPreviousValues(draft.panel, changes),
        }),
    },
    updatePanel: {
        apply: (draft, { changes }) => ({ ...draft, panel: mergeChanges(draft.panel, changes) }),
        invert: (draft, { changes }) => ({
            type: 'updatePanel',
            changes: getPreviousValues(draft.panel, changes),
        }),
    },
};

export function applyOperation(draft, operation) {
    return OPERATION_TYPES[operation.type].apply(draft, operation);
}

/** Returns the operation that undoes `operation` once it is applied to `draft`, or null if none does. */
export function invertOperation(draft, operation) {
    return OPERATION_TYPES[operation.type].invert(draft, operation);
}

/** Returns the entries of `changes` that differ from `record`. */
export function pickChangedFields(record, changes) {
    return pickBy(changes, (value, field) => !isEqual(record[field] ?? null, value));
}

/** Returns the operations, none or one, that give `draft` the positions of `tiles` and `columns`. */
export function createLayoutOperations(draft, tiles, columns = draft.panel.columns) {
    const currentTilesById = keyBy(draft.tiles, 'id');
    const positions = tiles
        .map(getPosition)
        .filter((position) => !isMatch(currentTilesById[position.id], position));
    const changes = pickChangedFields(draft.panel, { columns });
    return isEmpty(positions) && isEmpty(changes) ? [] : [{ type: 'updateLayout', positions, changes }];
}
