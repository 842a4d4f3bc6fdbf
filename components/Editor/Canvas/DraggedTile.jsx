import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { COLORS, SHADOWS } from '../../../constants/tokens';
import { useTileSubject } from '../../../hooks/editor/useTileSubject';
import { getAreaStyle } from '../../../utils/editor/canvasMetrics';
import ScaledTileFace from './ScaledTileFace';

/** Marks the drop area, which is where `tile` is, and draws a copy at `startFrame` plus `offset`. */
export default function DraggedTile({ tile, startFrame, offset, appearance }) {
    const { metrics, transitionMs } = appearance;
    const subject = useTileSubject(tile);
    const frame = getAreaStyle(tile, metrics);
    const translationStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }],
    }));

    return (
        <>
            <View testID="drop-preview" style={[styles.dropPreview, frame]} />
            <Animated.View style={[styles.follower, startFrame, translationStyle]}>
                <View
                    style={[
                        styles.copy,
                        { borderRadius: frame.borderRadius },
                        transitionMs > 0 && styles.copyLifted,
                    ]}
                >
                    <ScaledTileFace tile={tile} subject={subject} frame={frame} appearance={appearance} />
                </View>
            </Animated.View>
        </>
    );
}

const styles = StyleSheet.create({
    dropPreview: {
        borderWidth: 2,
        borderColor: COLORS.accent,
        backgroundColor: COLORS.accentSoft,
        pointerEvents: 'none',
    },
    follower: { position: 'absolute', pointerEvents: 'none' },
    copy: { flex: 1, boxShadow: SHADOWS.floating },
    copyLifted: { transform: [{ rotate: '2deg' }, { scale: 1.04 }] },
});
