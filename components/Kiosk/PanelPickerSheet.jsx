import { usePanels } from '../../hooks/usePanels';
import CheckRow from '../CheckRow';
import QueryPlaceholder from '../QueryPlaceholder';
import RowGroup from '../RowGroup';
import Sheet from '../Sheet';

/** `getOptions` maps the user's panels to the ones on offer. Choosing one closes the sheet. */
export default function PanelPickerSheet({ title, subtitle, selectedId, getOptions, onSelect, onClose }) {
    const panelsQuery = usePanels();

    function handleSelect(panelId) {
        onClose();
        onSelect(panelId);
    }

    return (
        <Sheet title={title} subtitle={subtitle} onClose={onClose}>
            {panelsQuery.data ? (
                <RowGroup role="radiogroup" aria-label="Panels">
                    {getOptions(panelsQuery.data).map(({ id, name, locationName }) => (
                        <CheckRow
                            key={id}
                            role="radio"
                            title={name}
                            subtitle={locationName}
                            isChecked={id === selectedId}
                            onPress={() => handleSelect(id)}
                        />
                    ))}
                </RowGroup>
            ) : (
                <QueryPlaceholder query={panelsQuery} rowHeights={[56, 56, 56]} />
            )}
        </Sheet>
    );
}
