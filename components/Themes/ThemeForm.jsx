import { StyleSheet, View } from 'react-native';
import { THEME_COLOR_LABELS } from '../../constants/themeColors';
import { SPACING } from '../../constants/tokens';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useThemeForm } from '../../hooks/useThemeForm';
import { getThemeCaption, getThemePanelIds } from '../../utils/themeUsage';
import Button from '../Button';
import DetailScreen from '../DetailScreen';
import FormField from '../FormField';
import FormScrollView from '../FormScrollView';
import RowGroup from '../RowGroup';
import Section from '../Section';
import ColorRow from './ColorRow';
import ThemePanelsField from './ThemePanelsField';
import ThemePreview from './ThemePreview';

const MAX_WIDTH_PX = 1080;

export default function ThemeForm({ theme, isDefault, panels }) {
    const { control, previewColors, isCopy, isSaving, submitForm } = useThemeForm(theme, panels);
    const { isWide } = useFormFactor();
    // A deselected panel returns to the default theme, so none can be deselected from that theme itself.
    const lockedPanelIds = isDefault && !isCopy ? getThemePanelIds(theme, panels) : [];

    return (
        <DetailScreen
            title={theme.name || 'New theme'}
            subtitle={theme.id && getThemeCaption(theme, panels)}
            backHref="/themes"
            maxWidth={MAX_WIDTH_PX}
            actions={
                <Button
                    label={isCopy ? 'Save a copy' : 'Save'}
                    size="small"
                    isLoading={isSaving}
                    onPress={submitForm}
                />
            }
        >
            <FormScrollView maxWidth={MAX_WIDTH_PX}>
                <View style={[styles.stack, isWide && styles.columns]}>
                    <View style={isWide && styles.column}>
                        <ThemePreview theme={previewColors} />
                    </View>
                    <View style={[styles.stack, isWide && styles.column]}>
                        <FormField
                            control={control}
                            name="name"
                            label="Name"
                            placeholder="Sunday morning"
                            enterKeyHint="done"
                            hint={
                                theme.isBuiltIn && 'Changes to a built-in theme are saved as your own copy.'
                            }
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
                            <ThemePanelsField
                                control={control}
                                panels={panels}
                                lockedPanelIds={lockedPanelIds}
                            />
                        )}
                    </View>
                </View>
            </FormScrollView>
        </DetailScreen>
    );
}

const styles = StyleSheet.create({
    stack: { gap: SPACING.gutter },
    columns: { flexDirection: 'row', gap: 28 },
    column: { flex: 1 },
});
