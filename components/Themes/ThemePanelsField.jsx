import xor from 'lodash/xor';
import { useController } from 'react-hook-form';
import Chip from '../Chip';
import ChoiceGroup from '../ChoiceGroup';

export default function ThemePanelsField({ control, panels, lockedPanelIds }) {
    const {
        field: { value: panelIds, onChange },
    } = useController({ control, name: 'panelIds' });
    const hasSeveralLocations = panels.some(({ locationId }) => locationId !== panels[0].locationId);
    return (
        <ChoiceGroup
            label="Apply to"
            hint={lockedPanelIds.length > 0 && 'Panels keep the default theme until you give them another.'}
        >
            {panels.map(({ id, name, locationName }) => (
                <Chip
                    key={id}
                    label={hasSeveralLocations ? `${name} · ${locationName}` : name}
                    isSelected={panelIds.includes(id)}
                    disabled={lockedPanelIds.includes(id)}
                    onPress={() => onChange(xor(panelIds, [id]))}
                />
            ))}
        </ChoiceGroup>
    );
}
