import { usePanelStore } from '../stores/panelStore';
import { mergeStates } from '../utils/tiles/deviceStates';

/** Returns a tile's device with the expected results of its unconfirmed commands applied. */
export function useTileDevice({ deviceId }) {
    const device = usePanelStore((state) => state.devicesById[deviceId]);
    const pendingStates = usePanelStore((state) => state.pendingStatesByDeviceId[deviceId]);
    return { device: mergeStates(device, pendingStates), isPending: pendingStates?.length > 0 };
}
