import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { GRADIENTS } from '../../constants/tokens';
import { createPalette, getTileColors } from '../../utils/palette';
import { layoutThumbnail, THUMBNAIL_SIZE } from '../../utils/thumbnailLayout';
import { getStateTone } from '../../utils/tiles/attributes';

const EMPTY_CELLS = layoutThumbnail(
    Array.from({ length: 6 }, (_, index) => ({ x: index % 3, y: Math.floor(index / 3), w: 1, h: 1 })),
    3,
);

function getFill({ attribute, state, colorOverride }, palette) {
    const tone = (state && getStateTone(attribute, state)) || 'off';
    if (tone === 'alert') return palette.theme.alert;
    const { fill, border } = getTileColors(palette, tone, colorOverride);
    // At this size a dark theme's tileOff is indistinguishable from its background.
    return tone === 'off' && palette.isDark ? border : fill;
}

/** A panel's layout in its theme's colors. It fills its parent. */
function PanelThumbnail({ tiles, columnCount, theme }) {
    const gradientId = useId();
    const palette = createPalette(theme);
    const cells = layoutThumbnail(tiles, columnCount);
    return (
        <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${THUMBNAIL_SIZE.width} ${THUMBNAIL_SIZE.height}`}
            preserveAspectRatio="none"
            style={StyleSheet.absoluteFill}
        >
            <Defs>
                <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                    {GRADIENTS.media.map((color, index) => (
                        <Stop key={color} offset={index} stopColor={color} />
                    ))}
                </LinearGradient>
            </Defs>
            <Rect {...THUMBNAIL_SIZE} fill={theme.background} />
            {cells.map(({ tile, frame }, index) => (
                <Rect
                    key={index}
                    {...frame}
                    fill={tile.kind === 'media' ? `url(#${gradientId})` : getFill(tile, palette)}
                />
            ))}
            {cells.length === 0 &&
                EMPTY_CELLS.map(({ frame }, index) => (
                    <Rect key={index} {...frame} fill="none" stroke={palette.border} strokeDasharray="3 3" />
                ))}
        </Svg>
    );
}

export default memo(PanelThumbnail);
