import { StyleSheet, Text } from 'react-native';
import { FONTS } from '../../constants/tokens';
import { LINE_HEIGHT } from '../../utils/tiles/tileLayout';

/** System font scaling is off, because the tile layout has already applied it within the tile's frame. */
export default function TileText({ size, color, weight = 'regular', lineCount = 1, style, children }) {
    return (
        <Text
            allowFontScaling={false}
            numberOfLines={lineCount}
            style={[styles[weight], style, { color, fontSize: size, lineHeight: size * LINE_HEIGHT }]}
        >
            {children}
        </Text>
    );
}

const styles = StyleSheet.create({
    regular: { fontFamily: FONTS.regular },
    semiBold: { fontFamily: FONTS.semiBold },
    bold: { fontFamily: FONTS.bold },
});
