import { useKioskStore } from '../../stores/kioskStore';
import KioskController from './KioskController';
import KioskErrorBoundary from './KioskErrorBoundary';
import KioskPanel from './KioskPanel';

export default function KioskScreen() {
    const panelId = useKioskStore((state) => state.panelId);
    return (
        <>
            <KioskErrorBoundary key={panelId}>
                <KioskPanel panelId={panelId} />
            </KioskErrorBoundary>
            <KioskController />
        </>
    );
}
