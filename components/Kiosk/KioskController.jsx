import { useEffect } from 'react';
import { useIdleTimers } from '../../hooks/kiosk/useIdleTimers';
import { useKioskCommands } from '../../hooks/kiosk/useKioskCommands';
import { useKioskReporting } from '../../hooks/kiosk/useKioskReporting';
import { useKioskTriggers } from '../../hooks/kiosk/useKioskTriggers';
import { useDismissKey } from '../../hooks/useDismissKey';
import { requestKioskExit, useKioskStore } from '../../stores/kioskStore';
import { setMediaSuspended } from '../../stores/mediaStore';
import { useOverlayStore } from '../../stores/overlays';
import DimOverlay from './DimOverlay';
import DisplayControl from './DisplayControl';
import ExitPinSheet from './ExitPinSheet';

/** Runs kiosk mode. It is a sibling of the panel, because it renders on every touch. */
export default function KioskController() {
    const { config, screenState, isExitPinRequested } = useKioskStore();
    const hasOverlay = useOverlayStore((state) => state.overlays.length > 0);
    const isDimmed = screenState === 'dimmed';

    const runCommand = useKioskCommands();
    useIdleTimers(() => runCommand({ command: 'turnScreenOff' }));
    useKioskReporting();
    useKioskTriggers();
    useDismissKey(hasOverlay ? undefined : requestKioskExit);

    useEffect(() => {
        setMediaSuspended(isDimmed);
        return () => setMediaSuspended(false);
    }, [isDimmed]);

    return (
        <>
            <DisplayControl
                hideSystemBars={config.hideSystemBars}
                keepAwake={config.keepAwake}
                isDimmed={isDimmed}
            />
            {isExitPinRequested && <ExitPinSheet exitPin={config.exitPin} />}
            {screenState !== 'awake' && <DimOverlay isDimmed={isDimmed} hasClock={config.showDimClock} />}
        </>
    );
}
