import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTileSubject } from '../../../hooks/editor/useTileSubject';
import { getAreaStyle } from '../../../utils/editor/canvasMetrics';
import { formatPosition, TILE_ACCESSIBILITY_ACTIONS } from '../../../utils/editor/commands';
import { describeTile } from '../../../utils/tiles/describeTile';
import Touchable from '../../Touchable';
import ScaledTileFace from './ScaledTileFace';

/** `appearance` is `{metrics, palette, fontScale, transitionMs}`. */
function CanvasTile({ tile, appearance, isSelected, isDragged, isOffScreen, onPress, onCommand }) {
    const { metrics, transitionMs } = appearance;
    const subject = useTileSubject(tile);
    const { label, stateText } = describeTile(tile, subject);
    const { left, top, ...frame } = getAreaStyle(tile, metrics);

    return (
        <Animated.View
            style={{
                ...frame,
                opacity: isDragged ? 0 : 1,
                transform: [{ translateX: left }, { translateY: top }],
                transitionProperty: 'transform',
                transitionDuration: isSelected || isDragged ? 0 : transitionMs,
            }}
        >
            <Touchable
                aria-label={[label, stateText, formatPosition(tile), isSelected && 'selected']
                    .filter(Boolean)
                    .join(', ')}
                accessibilityActions={TILE_ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={(event) => onCommand(event.nativeEvent.actionName, tile)}
                // A browser reports the end of a mouse drag as a click.
                onPress={() => !isDragged && onPress(tile, isSelected)}
                style={[styles.touchable, { borderRadius: frame.borderRadius }]}
            >
                <ScaledTileFace
                    tile={tile}
                    subject={subject}
                    frame={frame}
                    appearance={appearance}
                    isOffScreen={isOffScreen}
                />
            </Touchable>
        </Animated.View>
    );
}

// Compared by value, because each snapshot replaces every tile object.
export default memo(CanvasTile, isEqual);

const styles = StyleSheet.create({
    touchable: { flex: 1 },
});
