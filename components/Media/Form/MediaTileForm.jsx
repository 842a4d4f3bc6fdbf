import ImageIcon from 'lucide-react-native/icons/image';
import Video from 'lucide-react-native/icons/video';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/tokens';
import { useMediaForm } from '../../../hooks/media/useMediaForm';
import Button from '../../Button';
import Chip from '../../Chip';
import ErrorText from '../../ErrorText';
import FormField from '../../FormField';
import Section from '../../Section';
import SegmentedControl from '../../SegmentedControl';
import PhotoSection from './PhotoSection';
import RefreshSection from './RefreshSection';
import UrlSection from './UrlSection';
import VisibilitySection from './VisibilitySection';

const SOURCE_KINDS = [
    { value: 'url', label: 'Camera or link', icon: Video },
    { value: 'upload', label: 'My photo', icon: ImageIcon },
];

const FITS = [
    { value: 'cover', label: 'Fill the tile' },
    { value: 'contain', label: 'Whole picture' },
];

/** Adds a media tile, or edits `source`. `onSaved` receives the tile's fields: `{mediaId, label?}`. */
export default function MediaTileForm({ source, onSaved, onDirtyChange }) {
    const form = useMediaForm(source, onSaved);
    const { control, values, errors, isDirty, changeValue } = form;
    const isUrl = values.sourceKind === 'url';

    useEffect(() => {
        onDirtyChange?.(isDirty);
    }, [isDirty, onDirtyChange]);

    return (
        <View style={styles.form}>
            <ScrollView
                keyboardShouldPersistTaps="handled"
                style={styles.scrollView}
                contentContainerStyle={styles.fields}
            >
                <View role="radiogroup" aria-label="Picture source" style={styles.sourceKinds}>
                    {SOURCE_KINDS.map(({ value, ...chipProps }) => (
                        <Chip
                            key={value}
                            role="radio"
                            isSelected={value === values.sourceKind}
                            onPress={() => changeValue('sourceKind', value)}
                            {...chipProps}
                        />
                    ))}
                </View>
                {isUrl ? <UrlSection form={form} /> : <PhotoSection form={form} />}
                {!source && (
                    <FormField
                        control={control}
                        name="label"
                        label="Label"
                        placeholder="Optional"
                        returnKeyType="done"
                    />
                )}
                {isUrl && <RefreshSection form={form} />}
                <Section title="Fit">
                    <SegmentedControl
                        label="Fit"
                        options={FITS}
                        value={values.fit}
                        onChange={(fit) => changeValue('fit', fit)}
                    />
                </Section>
                <VisibilitySection
                    visibility={values.visibility}
                    mayHoldSecret={isUrl && form.probe.mayHoldSecret}
                    onChange={(visibility) => changeValue('visibility', visibility)}
                />
            </ScrollView>
            <ErrorText isCentered>
                {(errors.root ?? (isUrl ? errors.namedFormat : errors.asset))?.message}
            </ErrorText>
            <Button
                label={source ? 'Save' : 'Add media tile'}
                size="large"
                isLoading={form.isSubmitting}
                disabled={!isUrl && form.upload.progress !== null}
                onPress={form.submit}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    form: { flex: 1, gap: 12 },
    // The scroll bar runs along the sheet's edge, outside its gutter.
    scrollView: { marginHorizontal: -SPACING.gutter },
    sourceKinds: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    fields: { gap: 16, paddingHorizontal: SPACING.gutter, paddingBottom: 8 },
});
