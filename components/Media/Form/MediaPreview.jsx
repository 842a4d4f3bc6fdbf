import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../../constants/tokens';
import { useMediaFeed } from '../../../hooks/media/useMediaFeed';
import { getMediaNotice } from '../../../utils/tiles/mediaStatus';
import MediaNotice from '../MediaNotice';
import MediaPicture from '../MediaPicture';

const PADDING_PX = 14;

/** Plays `source` as its tile will. Without a source it shows the notice `placeholder`. */
export default function MediaPreview({ source, label, placeholder, children }) {
    const feed = useMediaFeed(source);
    return (
        <View role="group" aria-label="Preview" style={styles.preview}>
            {feed.frame ? (
                <MediaPicture
                    source={source}
                    feed={feed}
                    label={label}
                    fontSize={15}
                    padding={PADDING_PX}
                    radius={RADII.card - 1}
                />
            ) : (
                <MediaNotice notice={source ? getMediaNotice(source, feed.failure) : placeholder} />
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    preview: {
        height: 180,
        padding: PADDING_PX,
        borderRadius: RADII.card,
        borderWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.page,
    },
});
