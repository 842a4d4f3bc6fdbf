import { queryClient } from '../../services/queryClient';
import { usePanelStore } from '../../stores/panelStore';

function findListedItem(listName, locationId, itemId) {
    return itemId && queryClient.getQueryData([listName, locationId])?.find(({ id }) => id === itemId);
}

/**
 * Returns the `device` and `scene` that `tile` shows. Until a new tile is saved, the live panel lacks
 * them, so they come from the list that the user picked them in.
 */
export function useTileSubject({ deviceId, sceneId }) {
    const device = usePanelStore(
        ({ devicesById, panel }) =>
            devicesById[deviceId] ?? findListedItem('devices', panel?.locationId, deviceId),
    );
    const scene = usePanelStore(
        ({ scenesById, panel }) =>
            scenesById[sceneId] ?? findListedItem('scenes', panel?.locationId, sceneId),
    );
    return { device, scene };
}
