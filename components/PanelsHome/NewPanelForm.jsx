import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { COLORS, DEFAULT_THEME } from '../../constants/tokens';
import { useClientId } from '../../hooks/useClientId';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useServerMutation } from '../../hooks/useServerMutation';
import { createPanel } from '../../services/api/panels';
import { getErrorMessage } from '../../utils/errorMessages';
import { nameFormSchema } from '../../utils/formSchemas';
import { formatCount } from '../../utils/text';
import Button from '../Button';
import Chip from '../Chip';
import ChoiceGroup from '../ChoiceGroup';
import ErrorText from '../ErrorText';
import FormField from '../FormField';
import PreviewCard from '../PreviewCard';
import { GRID_PRESETS } from './gridPresets';
import PanelThumbnail from './PanelThumbnail';

export default function NewPanelForm({ locations, initialLocationId }) {
    const id = useClientId();
    const [locationId, setLocationId] = useState(initialLocationId);
    const [selectedPreset, setSelectedPreset] = useState(
        GRID_PRESETS[useFormFactor().isWide ? 'tablet' : 'phone'],
    );
    const { control, handleSubmit } = useForm({
        defaultValues: { name: '' },
        resolver: yupResolver(nameFormSchema),
    });
    const creation = useServerMutation({
        mutationFn: (name) => createPanel({ id, locationId, name, ...selectedPreset.settings }),
        onSuccess: (panel) => router.replace(`/panels/${panel.id}/edit`),
    });
    const submitForm = handleSubmit(({ name }) => creation.mutate(name));

    return (
        <>
            <FormField
                control={control}
                name="name"
                label="Name"
                placeholder="Kitchen, Bedside, Guests…"
                enterKeyHint="done"
            />
            {locations.length > 1 && (
                <ChoiceGroup label="Location" role="radiogroup">
                    {locations.map((location) => (
                        <Chip
                            key={location.id}
                            role="radio"
                            label={location.name}
                            isSelected={location.id === locationId}
                            onPress={() => setLocationId(location.id)}
                        />
                    ))}
                </ChoiceGroup>
            )}
            <ChoiceGroup
                label="Made for"
                role="radiogroup"
                hint="Every panel works on every screen, and you can change its grid later."
            >
                {Object.values(GRID_PRESETS).map((preset) => (
                    <PreviewCard
                        key={preset.label}
                        role="radio"
                        aria-checked={preset === selectedPreset}
                        title={preset.label}
                        subtitle={formatCount(preset.settings.columns, 'column')}
                        onPress={() => setSelectedPreset(preset)}
                        style={[styles.preset, preset === selectedPreset && styles.presetSelected]}
                    >
                        <PanelThumbnail
                            tiles={preset.thumbnailTiles}
                            columnCount={preset.settings.columns}
                            theme={DEFAULT_THEME}
                        />
                    </PreviewCard>
                ))}
            </ChoiceGroup>
            <ErrorText>{creation.error && getErrorMessage(creation.error)}</ErrorText>
            <Button label="Create panel" isLoading={creation.isPending} onPress={submitForm} />
        </>
    );
}

const styles = StyleSheet.create({
    preset: { flexBasis: 0 },
    presetSelected: { borderColor: COLORS.accent, backgroundColor: COLORS.accentSoft },
});
