import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/tokens';
import { useMediaForm } from '../../../hooks/media/useMediaForm';
import Button from '../../Button';
import ErrorText from '../../ErrorText';
import FormField from '../../FormField';
import Section from '../../Section';
import SegmentedControl from '../../SegmentedControl';
import PhotoSection from './PhotoSection';
import RefreshSection from './RefreshSection';
import UrlSection from './UrlSection';
import VisibilitySection from './VisibilitySection';

const SOURCE_KINDS = [
    { value: 'url', label: 'Camera or link' },
    { value: 'upload', label: 'My photo' },
];

const FITS = [
    { value: 'cover', label: 'Fill the tile' },
    { value: 'contain', label: 'Whole picture' },
];

/** Adds a media tile, or edits `source`. `onSaved` receives the tile's fields: `{mediaId, label?}`. */
export default function MediaTileForm({ source, onSaved }) {
    const form = useMediaForm(source, onSaved);
    const { control, values, errors, changeValue } = form;
    const isUrl = values.sourceKind === 'url';

    return (
        <View style={styles.form}>
            <ScrollView
                keyboardShouldPersistTaps="handled"
                style={styles.scrollView}
                contentContainerStyle={styles.fields}
            >
                <SegmentedControl
                    label="Picture source"
                    options={SOURCE_KINDS}
                    value={values.sourceKind}
                    onChange={(sourceKind) => changeValue('sourceKind', sourceKind)}
                />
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
    fields: { gap: 16, paddingHorizontal: SPACING.gutter, paddingBottom: 8 },
});
