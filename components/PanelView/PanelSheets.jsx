import { useEffect } from 'react';
import { usePromptTile } from '../../hooks/usePromptTile';
import { usePinPromptStore } from '../../stores/pinStore';
import { closeTilePrompts, useDeviceSheetStore } from '../../stores/tileActions';
import { createDeferredComponent } from '../createDeferredComponent';
import MediaViewerHost from '../Media/MediaViewerHost';

const DeviceSheet = createDeferredComponent('DeviceSheet');
const PinSheet = createDeferredComponent('PinSheet');

export default function PanelSheets() {
    const deviceSheet = useDeviceSheetStore();
    const pinSheet = usePinPromptStore();
    const detailTile = usePromptTile(deviceSheet);
    const pinTile = usePromptTile(pinSheet, (tile) => tile.pinLength > 0);

    useEffect(() => closeTilePrompts, []);

    return (
        <>
            <MediaViewerHost />
            {detailTile && (
                <DeviceSheet key={detailTile.deviceId} tile={detailTile} onClose={deviceSheet.close} />
            )}
            {pinTile && (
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
