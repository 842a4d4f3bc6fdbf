import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { updatePanel } from './api/panels';
import { createTile, deleteTile, restoreTile, updatePanelLayout, updateTile } from './api/tiles';

/** Tile fields that the server derives. The draft holds them only to draw the tile before it is saved. */
const DERIVED_FIELDS = ['controlType', 'commands', 'targetPanelName'];

const SENDERS = {
    addTile: (panelId, { tile }) => createTile({ ...omit(tile, DERIVED_FIELDS), panelId }),
    duplicateTile: (panelId, { tile, sourceTileId }) =>
        createTile({ ...pick(tile, ['id', 'x', 'y', 'w', 'h']), panelId, sourceTileId }),
    restoreTile: (_panelId, { tile }) => restoreTile(tile.id),
    removeTile: (_panelId, { tile }) => deleteTile(tile.id),
    updateTile: (_panelId, { tile, changes }) => updateTile(tile.id, omit(changes, DERIVED_FIELDS)),
    setPin: (_panelId, { tile, pin }) => updateTile(tile.id, { pin }),
    updateLayout: (panelId, { positions, changes }) =>
        updatePanelLayout(panelId, { ...changes, tiles: positions }),
    updatePanel: (panelId, { changes }) => updatePanel(panelId, changes),
};

/** Sends the request for one editor operation (see utils/editor/operations.js). */
export function sendOperation(panelId, operation) {
    return SENDERS[operation.type](panelId, operation);
}
