import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState } from 'react';
import { usePanels } from '../../../hooks/usePanels';
import { updateKioskConfig, useKioskConfig } from '../../../stores/kioskStore';
import ListRow from '../../ListRow';
import PanelPickerSheet from '../PanelPickerSheet';

function getOptions(panels = []) {
    return [...panels, { id: null, name: 'None', locationName: 'Use the panel where kiosk mode started' }];
}

export default function StartPanelRow() {
    const [isOpen, setIsOpen] = useState(false);
    const { startPanelId } = useKioskConfig();
    const { data: panels } = usePanels();
    const selectedName = getOptions(panels).find(({ id }) => id === startPanelId)?.name;

    function handleSelect(panelId) {
        // The wake sensors belong to the previous start panel.
        if (panelId !== startPanelId) updateKioskConfig({ startPanelId: panelId, wakeDeviceIds: [] });
    }

    return (
        <>
            <ListRow
                icon={LayoutGrid}
                title="Start panel"
                subtitle={selectedName ?? (panels && 'Removed')}
                hasChevron
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <PanelPickerSheet
                    title="Start panel"
                    subtitle="Kiosk mode returns here after two idle minutes"
                    selectedId={startPanelId}
                    getOptions={getOptions}
                    onSelect={handleSelect}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
