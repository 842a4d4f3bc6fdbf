import { StyleSheet, View } from 'react-native';
import { getTileColors } from '../../utils/palette';
import { hasDial } from '../../utils/tiles/tileLayout';
import { MEDIA_COLORS } from '../Media/mediaColors';
import MediaContent from '../Media/MediaContent';
import ClockContent from './ClockContent';
import DialContent from './DialContent';
import { getGradientStyle } from './getGradientStyle';
import StateContent from './StateContent';
import TileIcon from './TileIcon';

/** Tile kinds that draw something other than an icon, a label and a state. */
const CONTENT_BY_KIND = { clock: ClockContent, media: MediaContent };

/** A badge over a picture cannot rely on the theme for its contrast. */
function getBadgeProps({ kind }, { badgeSize }, colors) {
    return kind === 'media'
        ? { size: badgeSize * 1.5, color: MEDIA_COLORS.text, discColor: MEDIA_COLORS.scrim }
        : { size: badgeSize, color: colors.stateText };
}

/** The frame that all tiles share. `box` comes from `getTileBox`. */
export default function TileSurface({ tile, description, palette, box, isOffScreen }) {
    const colors = getTileColors(palette, description.tone, tile.colorOverride, description.accent);
    const isDial = hasDial(description, box);
    const Content = CONTENT_BY_KIND[tile.kind] ?? (isDial ? DialContent : StateContent);
    const { width, height, padding, radius } = box;

    return (
        <View
            style={[
                styles.surface,
                {
                    width,
                    height,
                    padding,
                    borderRadius: radius,
                    backgroundColor: colors.fill,
                    borderColor: colors.border,
                },
                colors.gradient && getGradientStyle(`linear-gradient(150deg, ${colors.gradient.join(', ')})`),
            ]}
        >
            <Content
                tile={tile}
                description={description}
                box={box}
                colors={colors}
                isOffScreen={isOffScreen}
            />
            {description.badgeIconId && !isDial && (
                <View style={[styles.badge, { top: padding * 0.8, right: padding * 0.8 }]}>
                    <TileIcon iconId={description.badgeIconId} {...getBadgeProps(tile, box, colors)} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    surface: { borderWidth: 1 },
    badge: { position: 'absolute' },
});
