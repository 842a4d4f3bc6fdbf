import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import pick from 'lodash/pick';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { DEFAULT_THEME } from '../../constants/tokens';
import { useClientId } from '../../hooks/useClientId';
import { useFormFactor } from '../../hooks/useFormFactor';
import { usePanelTemplates } from '../../hooks/usePanelTemplates';
import { useServerMutation } from '../../hooks/useServerMutation';
import { createPanel } from '../../services/api/panels';
import { optionalNameFormSchema } from '../../utils/formSchemas';
import { formatCount } from '../../utils/text';
import Button from '../Button';
import Chip from '../Chip';
import ChoiceGroup from '../ChoiceGroup';
import FormField from '../FormField';
import GridPreview, { PREVIEW_ASPECT_RATIO } from '../GridPreview';
import PreviewFormScreen from '../PreviewFormScreen';
import QueryPlaceholder from '../QueryPlaceholder';
import Skeleton from '../Skeleton';
import { getBlankPreviews } from './blankPreviews';
import TemplatePicker, { getVariantName } from './TemplatePicker';

// A phone previews fewer columns, so that the tiles' names stay legible.
const MAX_PHONE_COLUMN_COUNT = 4;
const PREVIEW_CELL_SCALE = 0.85;

function getLayoutWidth({ columns, tileSizePx }, isWide) {
    return (isWide ? columns : Math.min(columns, MAX_PHONE_COLUMN_COUNT)) * tileSizePx * PREVIEW_CELL_SCALE;
}

function findPreview(previews, selection) {
    const isSelected = (preview) =>
        preview.template === selection.template && getVariantName(preview) === getVariantName(selection);
    return previews.find(isSelected) ?? previews[0];
}

export default function NewPanelForm({ locations, location, onLocationChange }) {
    const id = useClientId();
    const { isWide } = useFormFactor();
    const templatesQuery = usePanelTemplates(location.id);
    const { previews: starterPreviews = [], ...tileSources } = templatesQuery.data ?? {};
    const previews = [...starterPreviews, ...getBlankPreviews(isWide)];
    const [selection, setSelection] = useState({});
    const preview = findPreview(previews, selection);
    const isBlank = preview.template === 'blank';

    const { control, handleSubmit } = useForm({
        defaultValues: { name: '' },
        resolver: yupResolver(optionalNameFormSchema),
    });
    const creation = useServerMutation({
        mutationFn: ({ name }) =>
            createPanel({
                id,
                locationId: location.id,
                name: name || preview.name,
                ...pick(preview, isBlank ? ['columns', 'tileSizePx'] : ['template', 'roomName']),
            }),
        failureTitle: "Couldn't create the panel",
        onSuccess: (panel) => router.replace(isBlank ? `/panels/${panel.id}/edit` : `/panels/${panel.id}`),
    });
    const submitForm = handleSubmit((values) => creation.mutate(values));

    function renderPreview() {
        if (!templatesQuery.data) return templatesQuery.isPending && <Skeleton style={styles.skeleton} />;
        return (
            <GridPreview
                label={`Preview of ${preview.name}`}
                panel={preview}
                layoutWidth={getLayoutWidth(preview, isWide)}
                theme={DEFAULT_THEME}
                {...tileSources}
            />
        );
    }

    return (
        <PreviewFormScreen
            title="New panel"
            subtitle={`${location.name} · ${formatCount(location.deviceCount, 'device')}`}
            backHref="/panels"
            actions={
                <Button
                    label="Create"
                    size="small"
                    disabled={!templatesQuery.data}
                    isLoading={creation.isPending}
                    onPress={submitForm}
                />
            }
            preview={renderPreview()}
        >
            {locations.length > 1 && (
                <ChoiceGroup label="Location" role="radiogroup">
                    {locations.map((option) => (
                        <Chip
                            key={option.id}
                            role="radio"
                            label={option.name}
                            isSelected={option === location}
                            onPress={() => onLocationChange(option.id)}
                        />
                    ))}
                </ChoiceGroup>
            )}
            {templatesQuery.data ? (
                <>
                    <TemplatePicker previews={previews} selectedPreview={preview} onSelect={setSelection} />
                    <FormField
                        control={control}
                        name="name"
                        label="Name"
                        placeholder={preview.name}
                        enterKeyHint="done"
                        onSubmitEditing={submitForm}
                    />
                </>
            ) : (
                <QueryPlaceholder query={templatesQuery} rowHeights={[360, 54]} />
            )}
        </PreviewFormScreen>
    );
}

const styles = StyleSheet.create({
    skeleton: { aspectRatio: PREVIEW_ASPECT_RATIO },
});
