import ImagePlus from 'lucide-react-native/icons/image-plus';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../../constants/tokens';
import { getErrorMessage } from '../../../utils/errorMessages';
import Button from '../../Button';
import ErrorText from '../../ErrorText';
import MediaPreview from './MediaPreview';

const EMPTY_NOTICE = {
    iconId: 'image',
    title: 'No photo yet',
    hint: 'JPG, PNG or GIF, up to 20 MB. Location data is removed.',
};

export default function PhotoSection({ form: { values, upload, previewSource } }) {
    const isUploading = upload.progress !== null;
    const percent = Math.round(upload.progress * 100);

    return (
        <View style={styles.section}>
            <MediaPreview
                source={isUploading ? undefined : previewSource}
                label={values.label}
                placeholder={isUploading ? { title: `Uploading… ${percent}%` } : EMPTY_NOTICE}
            >
                {isUploading && (
                    <View
                        accessible
                        role="progressbar"
                        aria-label="Upload"
                        aria-valuemin={0}
                        aria-valuemax={100}
                        aria-valuenow={percent}
                        style={styles.track}
                    >
                        <View style={[styles.bar, { width: `${percent}%` }]} />
                    </View>
                )}
            </MediaPreview>
            <ErrorText>{upload.error && getErrorMessage(upload.error)}</ErrorText>
            <Button
                label={values.asset ? 'Choose another photo' : 'Choose a photo'}
                icon={ImagePlus}
                variant="secondary"
                disabled={isUploading}
                onPress={upload.start}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: SPACING.gap },
    track: { borderRadius: RADII.capsule, backgroundColor: COLORS.fillStrong },
    bar: { height: 6, borderRadius: RADII.capsule, backgroundColor: COLORS.textAccent },
});
