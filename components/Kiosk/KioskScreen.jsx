import { useLivePanel } from '../../hooks/useLivePanel';
import { useKioskStore } from '../../stores/kioskStore';
import KioskController from './KioskController';
import KioskErrorBoundary from './KioskErrorBoundary';
import KioskPanel from './KioskPanel';

export default function KioskScreen() {
    const panelId = useKioskStore((state) => state.panelId);
    // The stream is outside the error boundary, so that new data can replace the data that failed to render.
    const { status, retry } = useLivePanel(panelId);
    return (
        <>
            <KioskErrorBoundary key={panelId} onError={retry}>
                <KioskPanel status={status} />
            </KioskErrorBoundary>
            <KioskController />
        </>
    );
}
