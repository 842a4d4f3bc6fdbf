import { useEffect, useState } from 'react';
import { useKioskAdminSync } from '../../hooks/kiosk/useKioskAdminSync';
import { useKioskTabSync } from '../../hooks/kiosk/useKioskTabSync';
import { restoreKiosk, useIsKioskActive, useKioskStore } from '../../stores/kioskStore';
import { useSessionStore } from '../../stores/session';
import { createDeferredComponent } from '../createDeferredComponent';

const KioskScreen = createDeferredComponent('KioskScreen');
const PairedHomeScreen = createDeferredComponent('PairedHomeScreen');

function RestoredKioskGate({ children }) {
    const isSignedIn = useSessionStore((state) => state.token !== null);
    const isPaired = useKioskStore((state) => state.config.isPaired);
    const isKioskActive = useIsKioskActive();
    useKioskAdminSync();
    useKioskTabSync();

    if (isSignedIn && isKioskActive) return <KioskScreen />;
    if (isSignedIn && isPaired) return <PairedHomeScreen />;
    return children;
}

/**
 * Replaces the app's navigator, `children`, in kiosk mode and on a paired device. With no route mounted,
 * no link or history entry can open one, and a new route needs no guard of its own.
 */
export default function KioskGate({ children }) {
    const [isRestored, setIsRestored] = useState(false);
    useEffect(() => {
        restoreKiosk().finally(() => setIsRestored(true));
    }, []);
    return isRestored && <RestoredKioskGate>{children}</RestoredKioskGate>;
}
