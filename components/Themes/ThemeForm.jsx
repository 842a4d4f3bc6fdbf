import { THEME_COLOR_LABELS } from '../../constants/themeColors';
import { useThemeForm } from '../../hooks/useThemeForm';
import { getThemeCaption, getThemePanelIds } from '../../utils/themeUsage';
import Button from '../Button';
import FormField from '../FormField';
import GridPreview from '../GridPreview';
import PreviewFormScreen from '../PreviewFormScreen';
import RowGroup from '../RowGroup';
import Section from '../Section';
import ColorRow from './ColorRow';
import { PREVIEW_PROPS } from './previewTiles';
import ThemePanelsField from './ThemePanelsField';

export default function ThemeForm({ theme, isDefault, panels }) {
    const { control, previewColors, isCopy, isSaving, submitForm } = useThemeForm(theme, panels);
    // A deselected panel returns to the default theme, so none can be deselected from that theme itself.
    const lockedPanelIds = isDefault && !isCopy ? getThemePanelIds(theme, panels) : [];

    return (
        <PreviewFormScreen
            title={theme.name || 'New theme'}
            subtitle={theme.id && getThemeCaption(theme, panels)}
            backHref="/themes"
            actions={
                <Button
                    label={isCopy ? 'Save a copy' : 'Save'}
                    size="small"
                    isLoading={isSaving}
                    onPress={submitForm}
                />
            }
            preview={<GridPreview label="Theme preview" theme={previewColors} {...PREVIEW_PROPS} />}
        >
            <FormField
                control={control}
                name="name"
                label="Name"
                placeholder="Sunday morning"
                enterKeyHint="done"
                hint={theme.isBuiltIn && 'Changes to a built-in theme are saved as your own copy.'}
            />
            <Section title="Palette">
                <RowGroup>
                    {Object.entries(THEME_COLOR_LABELS).map(([name, label]) => (
                        <ColorRow
                            key={name}
                            control={control}
                            name={name}
                            label={label}
                            color={previewColors[name]}
                        />
                    ))}
                </RowGroup>
            </Section>
            {panels.length > 0 && (
                <ThemePanelsField control={control} panels={panels} lockedPanelIds={lockedPanelIds} />
            )}
        </PreviewFormScreen>
    );
}
