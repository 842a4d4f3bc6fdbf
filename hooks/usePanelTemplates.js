import { useQuery } from '@tanstack/react-query';
import keyBy from 'lodash/keyBy';
import { listDevices, listScenes } from '../services/api/locations';
import { listPanelTemplates } from '../services/api/panels';

async function loadPanelTemplates(locationId) {
    const [previews, devices, scenes] = await Promise.all([
        listPanelTemplates(locationId),
        listDevices(locationId),
        listScenes(locationId),
    ]);
    return { previews, devicesById: keyBy(devices, 'id'), scenesById: keyBy(scenes, 'id') };
}

/** The starter panels of a location, with the devices and scenes that their tiles show. */
export function usePanelTemplates(locationId) {
    return useQuery({
        queryKey: ['panelTemplates', locationId],
        queryFn: () => loadPanelTemplates(locationId),
    });
}
