import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { SPACING } from '../../../constants/tokens';
import { useScrollAxis } from '../../../hooks/editor/useScrollAxis';
import { getTileFrame } from '../../../utils/gridLayout';
import EditorGrid from './EditorGrid';

// Leaves room for the selection ring above the first row.
const TOP_PADDING_PX = 8;

export default function ScrollableGrid({ viewport, bottomPadding, ...gridProps }) {
    const { rowCount, appearance } = gridProps;
    const { metrics } = appearance;
    const { width, height } = getTileFrame({ x: 0, y: 0, w: metrics.columnCount, h: rowCount }, metrics);
    const sidePadding = Math.max(SPACING.gutter, (viewport.width - width) / 2);
    const horizontal = useScrollAxis('x', {
        viewportLength: viewport.width,
        gridLength: width,
        startPadding: sidePadding,
        endPadding: sidePadding,
    });
    const vertical = useScrollAxis('y', {
        viewportLength: viewport.height,
        gridLength: height,
        startPadding: TOP_PADDING_PX,
        endPadding: bottomPadding,
    });
    const scroll = useMemo(
        () => ({ x: horizontal.controller, y: vertical.controller }),
        [horizontal.controller, vertical.controller],
    );

    return (
        <Animated.ScrollView testID="editor-canvas" {...vertical.scrollViewProps}>
            <Animated.ScrollView
                horizontal
                alwaysBounceHorizontal={false}
                contentContainerStyle={[
                    styles.content,
                    { paddingHorizontal: sidePadding, paddingBottom: bottomPadding },
                ]}
                {...horizontal.scrollViewProps}
            >
                <EditorGrid {...gridProps} size={{ width, height }} scroll={scroll} />
            </Animated.ScrollView>
        </Animated.ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { paddingTop: TOP_PADDING_PX },
});
