import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/tokens';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { getMediaBadge } from '../../utils/tiles/mediaStatus';
import { estimateTextWidth } from '../../utils/tiles/textMetrics';
import TileText from '../Tiles/TileText';
import { MEDIA_COLORS } from './mediaColors';

// The padding, the dot and the gap, in multiples of the font size.
const DECORATION_WIDTH = 2.6;

/** Says whether a picture is live, or else how old it is. */
export default function MediaBadge({ source, feed, fontSize = 12, maxWidth = Infinity }) {
    const badge = getMediaBadge(source, feed, useCurrentMinute());
    if (!badge) return null;

    const getFittingSize = (text) => maxWidth / (estimateTextWidth(text) + DECORATION_WIDTH);
    const text = getFittingSize(badge.text) >= fontSize ? badge.text : badge.shortText;
    const size = Math.min(fontSize, getFittingSize(text));
    const dotColor = MEDIA_COLORS.dots[badge.tone];
    return (
        <View
            style={[
                styles.badge,
                { gap: size * 0.4, paddingHorizontal: size * 0.75, paddingVertical: size * 0.3 },
            ]}
        >
            {dotColor && (
                <View
                    style={[styles.dot, { width: size / 2, height: size / 2, backgroundColor: dotColor }]}
                />
            )}
            <TileText size={size} color={MEDIA_COLORS.text} weight="semiBold">
                {text}
            </TileText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: RADII.capsule,
        backgroundColor: MEDIA_COLORS.scrim,
    },
    dot: { borderRadius: RADII.capsule },
});
