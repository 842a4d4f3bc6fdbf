import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { setExitPin } from '../../../stores/exitPin';
import { updateKioskConfig, useKioskConfig } from '../../../stores/kioskStore';
import { showErrorToast } from '../../../stores/toast';
import ActionMenu from '../../ActionMenu';
import NewPinSheet from '../../Editor/Settings/NewPinSheet';
import ListRow from '../../ListRow';

function saveExitPin(pin) {
    setExitPin(pin).catch((error) => showErrorToast(error, "The exit PIN wasn't saved"));
}

export default function ExitPinRow() {
    const [sheetName, setSheetName] = useState(null);
    const { exitPin } = useKioskConfig();
    const closeSheet = () => setSheetName(null);
    const actions = [
        { icon: KeyRound, label: 'Change PIN', onPress: () => setSheetName('newPin') },
        {
            icon: Trash,
            label: 'Remove PIN',
            isDestructive: true,
            onPress: () => updateKioskConfig({ exitPin: null }),
        },
    ];

    return (
        <>
            <ListRow
                icon={KeyRound}
                title="Exit PIN"
                value={exitPin ? 'Set' : 'Not set'}
                hasChevron
                onPress={() => setSheetName(exitPin ? 'menu' : 'newPin')}
            />
            {sheetName === 'menu' && <ActionMenu title="Exit PIN" actions={actions} onClose={closeSheet} />}
            {sheetName === 'newPin' && (
                <NewPinSheet
                    subtitle="Needed to leave kiosk mode on this device"
                    onSave={saveExitPin}
                    onClose={closeSheet}
                />
            )}
        </>
    );
}
