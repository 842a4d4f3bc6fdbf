import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/tokens';
import { getGradientStyle } from '../Tiles/getGradientStyle';
import TileText from '../Tiles/TileText';
import FrameImage from './FrameImage';
import MediaBadge from './MediaBadge';
import { MEDIA_COLORS } from './mediaColors';

const SCRIM_STYLE = getGradientStyle(
    `linear-gradient(180deg, ${COLORS.transparent}, ${MEDIA_COLORS.scrim} 70%)`,
);

/** Fills its parent with the feed's frame, under the badge and `label`. */
export default function MediaPicture({ source, feed, label, fontSize, padding, radius, maxBadgeWidth }) {
    return (
        <View style={[styles.picture, { padding, borderRadius: radius }]}>
            <FrameImage frame={feed.frame} fit={source.fit} />
            {label ? (
                <View style={[styles.caption, SCRIM_STYLE, { padding, paddingTop: fontSize * 2 }]}>
                    <TileText size={fontSize} color={MEDIA_COLORS.text} weight="semiBold">
                        {label}
                    </TileText>
                </View>
            ) : null}
            <MediaBadge
                source={source}
                feed={feed}
                fontSize={clamp(fontSize * 0.64, 10, 18)}
                maxWidth={maxBadgeWidth}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    picture: {
        position: 'absolute',
        inset: 0,
        alignItems: 'flex-start',
        overflow: 'hidden',
        backgroundColor: MEDIA_COLORS.letterbox,
    },
    caption: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
