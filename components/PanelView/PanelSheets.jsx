import { useEffect } from 'react';
import { usePanelStore } from '../../stores/panelStore';
import { usePinPromptStore } from '../../stores/pinStore';
import { closeTilePrompts, useDeviceSheetStore } from '../../stores/tileActions';
import { createDeferredComponent } from '../createDeferredComponent';
import MediaViewerHost from '../Media/MediaViewerHost';

const DeviceSheet = createDeferredComponent('DeviceSheet');
const PinSheet = createDeferredComponent('PinSheet');

function usePromptTile(prompt) {
    return usePanelStore((state) => prompt && state.tiles.find(({ id }) => id === prompt.tileId));
}

/** A sheet follows its tile in the store, so it closes if the tile is removed. */
export default function PanelSheets() {
    const deviceSheet = useDeviceSheetStore();
    const pinSheet = usePinPromptStore();
    const detailTile = usePromptTile(deviceSheet.prompt);
    const pinTile = usePromptTile(pinSheet.prompt);

    useEffect(() => closeTilePrompts, []);

    return (
        <>
            <MediaViewerHost />
            {detailTile && (
                <DeviceSheet key={detailTile.deviceId} tile={detailTile} onClose={deviceSheet.close} />
            )}
            {pinTile?.pinLength > 0 && (
                <PinSheet
                    tile={pinTile}
                    title={pinSheet.prompt.title}
                    actionLabel={pinSheet.prompt.actionLabel}
                    onGranted={() => pinSheet.close(true)}
                    onClose={() => pinSheet.close(false)}
                />
            )}
        </>
    );
}
