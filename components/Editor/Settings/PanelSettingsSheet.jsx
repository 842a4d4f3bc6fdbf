import { RANGES } from '../../../constants/limits';
import { nameFormSchema } from '../../../utils/formSchemas';
import RowGroup from '../../RowGroup';
import DockableSheet from '../DockableSheet';
import AutosaveField from './AutosaveField';
import StepperRow from './StepperRow';
import ThemeSection from './ThemeSection';

const SIZE_SETTINGS = [
    { field: 'tileSizePx', label: 'Tile size', step: 10 },
    { field: 'spacerPx', label: 'Spacing', step: 2 },
    {
        field: 'fontScale',
        label: 'Text size',
        step: 0.1,
        formatValue: (scale) => `${Math.round(scale * 100)}%`,
    },
];

export default function PanelSettingsSheet({ panel, theme, actions, isDocked, onClose }) {
    return (
        <DockableSheet title="Panel settings" isDocked={isDocked} revealsScreen onClose={onClose}>
            <AutosaveField
                name="name"
                label="Name"
                schema={nameFormSchema}
                value={panel.name}
                onSave={(name) => actions.updatePanel({ name })}
            />
            <RowGroup>
                <StepperRow
                    label="Columns"
                    value={panel.columns}
                    {...RANGES.columns}
                    onChange={actions.setColumns}
                />
                {SIZE_SETTINGS.map(({ field, ...stepperProps }) => (
                    <StepperRow
                        key={field}
                        value={panel[field]}
                        {...RANGES[field]}
                        {...stepperProps}
                        onChange={(value) => actions.updatePanel({ [field]: value })}
                    />
                ))}
            </RowGroup>
            <ThemeSection themeId={theme.id} onChange={(themeId) => actions.updatePanel({ themeId })} />
        </DockableSheet>
    );
}
