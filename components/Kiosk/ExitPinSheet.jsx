import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import { verifyExitPin } from '../../stores/exitPin';
import { cancelKioskExit, stopKiosk } from '../../stores/kioskStore';
import { showToast } from '../../stores/toast';
import { requestVerification } from '../../stores/verification';
import PinEntrySheet from '../Pin/PinEntrySheet';

async function recoverExitPin() {
    cancelKioskExit();
    if (!(await requestVerification())) return;
    stopKiosk({ exitPin: null });
    showToast({ title: 'Exit PIN removed', message: 'Set a new one in the kiosk settings.' });
}

export default function ExitPinSheet({ exitPin }) {
    return (
        <PinEntrySheet
            title="Exit kiosk mode"
            actionLabel="Exit"
            pinLength={exitPin.length}
            lockoutSeconds={useRemainingSeconds(exitPin.lockoutEndMs)}
            lockoutMessage="Too many wrong PINs. The panel still works."
            submitPin={verifyExitPin}
            onGranted={stopKiosk}
            onForgotPin={recoverExitPin}
            onClose={cancelKioskExit}
        />
    );
}
