import Info from 'lucide-react-native/icons/info';
import Link from 'lucide-react-native/icons/link';
import { ERROR_MESSAGES } from '../../../utils/errorMessages';
import { classifyMedia, FORMATS } from '../../../utils/media/formats';
import AppText from '../../AppText';
import Banner from '../../Banner';
import FormField from '../../FormField';
import Section from '../../Section';
import SegmentedControl from '../../SegmentedControl';
import MediaPreview from './MediaPreview';

const FORMAT_OPTIONS = Object.keys(FORMATS).map((format) => ({ value: format, label: format.toUpperCase() }));

const UNSUPPORTED_HINTS = {
    video: "Tiles don't play video. Use the camera's snapshot or MJPG address.",
    webPage: 'That address is a web page. Use the address of the picture itself.',
    other: 'Use the web address of a JPG, PNG, GIF or MJPG.',
};

const EMPTY_NOTICE = {
    iconId: 'cctv',
    title: 'Preview',
    hint: 'A camera, a weather radar or any JPG, PNG, GIF or MJPG.',
};
const CHECKING_NOTICE = { title: 'Checking the address…' };

export default function UrlSection({
    form: { control, values, errors, probe, previewSource, changeUrl, changeValue },
}) {
    const error = probe.unsupportedKind ? ERROR_MESSAGES.unsupportedFormat : errors.url?.message;
    const unsupportedKind =
        error === ERROR_MESSAGES.unsupportedFormat &&
        (probe.unsupportedKind ?? classifyMedia(probe.url).unsupportedKind);

    return (
        <>
            <FormField
                control={control}
                name="url"
                label="Address (URL)"
                icon={Link}
                placeholder="http://192.168.1.20/video.mjpg"
                inputMode="url"
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                returnKeyType="done"
                error={error}
                onChangeText={changeUrl}
                onBlur={probe.commit}
            />
            {probe.isFormatUnknown && (
                <Section title="Format">
                    <SegmentedControl
                        label="Format"
                        options={FORMAT_OPTIONS}
                        value={values.namedFormat}
                        onChange={(format) => changeValue('namedFormat', format)}
                    />
                    <AppText variant="caption">
                        {
                            "We can't tell the format from here. Camera snapshots are usually JPG, and streams MJPG."
                        }
                    </AppText>
                </Section>
            )}
            {unsupportedKind ? (
                <Banner tone="info" icon={Info} message={UNSUPPORTED_HINTS[unsupportedKind]} />
            ) : (
                <MediaPreview
                    source={previewSource}
                    label={values.label}
                    placeholder={probe.isFetching ? CHECKING_NOTICE : EMPTY_NOTICE}
                />
            )}
        </>
    );
}
