import X from 'lucide-react-native/icons/x';
import { Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { COLORS, SPACING } from '../../constants/tokens';
import { useMediaFeed } from '../../hooks/media/useMediaFeed';
import { useMediaSource } from '../../hooks/media/useMediaSource';
import { describeTile } from '../../utils/tiles/describeTile';
import { getMediaNotice } from '../../utils/tiles/mediaStatus';
import AppText from '../AppText';
import FadeIn from '../FadeIn';
import IconButton from '../IconButton';
import Overlay from '../Overlays/Overlay';
import { getGradientStyle } from '../Tiles/getGradientStyle';
import FrameImage from './FrameImage';
import MediaBadge from './MediaBadge';
import { MEDIA_COLORS } from './mediaColors';
import MediaNotice from './MediaNotice';

const SCRIM_STYLE = getGradientStyle(
    `linear-gradient(180deg, ${MEDIA_COLORS.scrim} 30%, ${COLORS.transparent})`,
);

/** Shows a media tile full screen. A tap anywhere closes it. */
export default function MediaViewer({ tile, onClose }) {
    const source = useMediaSource(tile.mediaId);
    const feed = useMediaFeed(source);
    const { label } = describeTile(tile);

    return (
        <Overlay onDismiss={onClose}>
            <FadeIn role="dialog" aria-modal aria-label={label} style={styles.viewer}>
                {feed.frame ? (
                    <FrameImage frame={feed.frame} fit="contain" />
                ) : (
                    <MediaNotice notice={getMediaNotice(source, feed.failure)} fontSize={18} />
                )}
                <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
                <SafeAreaView
                    edges={['top', 'left', 'right']}
                    style={[styles.top, feed.frame && SCRIM_STYLE]}
                >
                    <View style={styles.header}>
                        <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>
                            {label}
                        </AppText>
                        {feed.frame && <MediaBadge source={source} feed={feed} />}
                        <IconButton
                            icon={X}
                            label="Close"
                            backgroundColor={COLORS.fillStrong}
                            onPress={onClose}
                            style={styles.closeButton}
                        />
                    </View>
                </SafeAreaView>
            </FadeIn>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    viewer: { flex: 1, backgroundColor: MEDIA_COLORS.letterbox },
    top: { position: 'absolute', top: 0, left: 0, right: 0 },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        padding: SPACING.gutter,
        paddingTop: 12,
        paddingBottom: 36,
    },
    title: { flexShrink: 1 },
    closeButton: { marginLeft: 'auto' },
});
