import { StyleSheet, View } from 'react-native';
import AppText from '../../AppText';
import TileFace from '../../Tiles/TileFace';

/** Lays a tile out at its real size and scales it into `frame`, so that it wraps as in Panel View. */
export default function ScaledTileFace({ tile, subject, frame, appearance, isOffScreen }) {
    const { palette, fontScale } = appearance;
    const { scale } = appearance.metrics;
    if (tile.kind === 'spacer') {
        return (
            <View
                style={[
                    styles.spacer,
                    { borderRadius: frame.borderRadius, backgroundColor: palette.control },
                ]}
            >
                <AppText variant="caption" color={palette.secondaryText} numberOfLines={1}>
                    Spacer
                </AppText>
            </View>
        );
    }
    const size = { width: frame.width / scale, height: frame.height / scale };
    return (
        <View style={[styles.face, size, { transform: [{ scale }] }]}>
            <TileFace
                tile={tile}
                {...subject}
                {...size}
                palette={palette}
                fontScale={fontScale}
                isOffScreen={isOffScreen}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    face: { transformOrigin: 'top left', pointerEvents: 'none' },
    spacer: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
