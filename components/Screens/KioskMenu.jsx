import Pencil from 'lucide-react-native/icons/pencil';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useServerMutation } from '../../hooks/useServerMutation';
import { deleteKiosk, updateKiosk } from '../../services/api/kiosks';
import { confirmAction } from '../../stores/confirmation';
import ActionMenu from '../ActionMenu';
import MenuButton from '../MenuButton';
import RenameSheet from '../RenameSheet';

export default function KioskMenu({ kiosk }) {
    const [sheetName, setSheetName] = useState(null);
    const closeSheet = () => setSheetName(null);
    const removalLabel = kiosk.isPaired ? 'Unpair' : 'Sign out';
    const { mutate: removeKiosk } = useServerMutation({
        mutationFn: () => deleteKiosk(kiosk.id),
        successTitle: 'Screen removed',
        failureTitle: "The screen wasn't removed",
    });

    async function handleRemove() {
        const isConfirmed = await confirmAction({
            title: `${removalLabel} ${kiosk.name}?`,
            message: 'It stops showing your panels right away.',
            confirmLabel: removalLabel,
            isDestructive: true,
        });
        if (isConfirmed) removeKiosk();
    }

    const actions = [
        { icon: Pencil, label: 'Rename', onPress: () => setSheetName('rename') },
        !kiosk.isCurrent && { icon: Unlink, label: removalLabel, isDestructive: true, onPress: handleRemove },
    ];
    return (
        <>
            <MenuButton subject={kiosk.name} onPress={() => setSheetName('menu')} />
            {sheetName === 'menu' && <ActionMenu title={kiosk.name} actions={actions} onClose={closeSheet} />}
            {sheetName === 'rename' && (
                <RenameSheet
                    title="Rename screen"
                    name={kiosk.name}
                    saveName={(body) => updateKiosk(kiosk.id, body)}
                    onClose={closeSheet}
                />
            )}
        </>
    );
}
