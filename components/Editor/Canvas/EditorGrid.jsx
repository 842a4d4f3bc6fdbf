import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';
import { useOffScreenMediaIds } from '../../../hooks/editor/useOffScreenMediaIds';
import { useTileDrag } from '../../../hooks/editor/useTileDrag';
import { useTouchScrollLock } from '../../../hooks/editor/useTouchScrollLock';
import { getAreaStyle } from '../../../utils/editor/canvasMetrics';
import { placeTile } from '../../../utils/editor/gridEditing';
import { getPosition } from '../../../utils/editor/operations';
import { getTileFrame } from '../../../utils/gridLayout';
import CanvasTile from './CanvasTile';
import DraggedTile from './DraggedTile';
import FreeCells from './FreeCells';
import SelectionRing from './SelectionRing';

export default function EditorGrid({ tiles, rowCount, selectedTileId, appearance, size, scroll, handlers }) {
    const metrics = useMemo(() => ({ ...appearance.metrics, rowCount }), [appearance.metrics, rowCount]);
    const gridRef = useRef(null);
    const targets = useMemo(
        () => tiles.map((tile) => ({ ...getPosition(tile), frame: getTileFrame(tile, metrics) })),
        [tiles, metrics],
    );
    const { gesture, drag, offset } = useTileDrag({
        targets,
        selectedTileId,
        metrics,
        scroll,
        onDrop: handlers.onDrop,
    });
    useTouchScrollLock(gridRef, drag !== null);
    const offScreenMediaIds = useOffScreenMediaIds(tiles, metrics, scroll.y);

    const previewTiles = drag ? placeTile(tiles, drag.target.id, drag.area, metrics.columnCount) : tiles;
    const movingTile =
        drag?.mode === 'move' ? previewTiles.find(({ id }) => id === drag.target.id) : undefined;
    const selectedTarget = targets.find(({ id }) => id === selectedTileId);

    // A tile that is added, or moved by keyboard, can end up outside the viewport or under a sheet.
    const revealSelectedTile = useEffectEvent(() => {
        if (!selectedTarget || drag) return;
        const { left, top, width, height } = selectedTarget.frame;
        scheduleOnUI(scroll.x.scrollIntoView, left, width);
        scheduleOnUI(scroll.y.scrollIntoView, top, height);
    });
    useEffect(
        () => revealSelectedTile(),
        [selectedTileId, selectedTarget?.x, selectedTarget?.y, scroll.y.endPadding],
    );

    return (
        <View ref={gridRef}>
            <GestureDetector gesture={gesture} touchAction="manipulation">
                <View collapsable={false} style={size}>
                    <FreeCells
                        tiles={tiles}
                        metrics={metrics}
                        color={appearance.palette.text}
                        onPress={handlers.onPressCell}
                    />
                    {previewTiles.map((tile) => (
                        <CanvasTile
                            key={tile.id}
                            tile={tile}
                            appearance={appearance}
                            isSelected={tile.id === selectedTileId}
                            isDragged={tile === movingTile}
                            isOffScreen={offScreenMediaIds.includes(tile.id)}
                            onPress={handlers.onPressTile}
                            onCommand={handlers.onCommand}
                        />
                    ))}
                    {selectedTarget && !movingTile && (
                        <SelectionRing
                            key={selectedTileId}
                            frame={getAreaStyle(drag?.target ?? selectedTarget, metrics)}
                            isResizing={drag !== null}
                            offset={offset}
                        />
                    )}
                    {movingTile && (
                        <DraggedTile
                            tile={movingTile}
                            startFrame={drag.target.frame}
                            offset={offset}
                            appearance={appearance}
                        />
                    )}
                </View>
            </GestureDetector>
        </View>
    );
}
