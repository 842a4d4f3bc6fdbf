import { updatePanel } from '../../services/api/panels';
import RenameSheet from '../RenameSheet';
import PanelMenu from './PanelMenu';
import PanelOrderSheet from './PanelOrderSheet';

/** The menu of a panel card, and the sheets that it leads to. `sheet.type` selects one. */
export default function PanelSheets({ sheet: { type, panel }, panels, onChange, onClose }) {
    const siblingPanels = panels.filter(({ locationId }) => locationId === panel.locationId);
    if (type === 'reorder')
        return <PanelOrderSheet locationName={panel.locationName} panels={siblingPanels} onClose={onClose} />;
    if (type === 'rename') {
        return (
            <RenameSheet
                title="Rename panel"
                name={panel.name}
                saveName={(body) => updatePanel(panel.id, body)}
                onClose={onClose}
            />
        );
    }
    return (
        <PanelMenu
            panel={panel}
            canReorder={siblingPanels.length > 1}
            onRename={() => onChange({ type: 'rename', panel })}
            onReorder={() => onChange({ type: 'reorder', panel })}
            onClose={onClose}
        />
    );
}
