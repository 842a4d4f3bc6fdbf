import { useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { triggerHaptic } from '../../services/haptics';
import { showToast } from '../../stores/toast';
import { formatPosition, getStepChanges } from '../../utils/editor/commands';
import { findTile } from '../../utils/editor/operations';
import { useEditorShortcuts } from './useEditorShortcuts';

/**
 * Holds the selection, the view mode and the open sheet: `{name: 'add' | 'tile' | 'panel', startCell?}`.
 * `handlers` keeps its identity across edits, so that memoized tiles do not render again.
 */
export function useEditorInteraction({ draft, actions }, isCompact) {
    const [selectedTileId, setSelectedTileId] = useState(null);
    const [sheet, setSheet] = useState(draft.tiles.length === 0 ? { name: 'add' } : null);
    const [isListView, setIsListView] = useState(false);
    const selectedTile = findTile(draft, selectedTileId);
    // Undo and other editors can also remove the tile whose settings are open.
    if (sheet?.name === 'tile' && !selectedTile) setSheet(null);

    const handlers = useMemo(() => {
        function editTile(tile) {
            setSelectedTileId(tile.id);
            setSheet({ name: 'tile' });
        }

        function selectNewTiles(newTiles) {
            if (newTiles.length === 0) return;
            triggerHaptic('success');
            setSelectedTileId(newTiles.at(-1).id);
            setSheet((current) => (!isCompact && current ? { name: 'tile' } : null));
        }

        function removeTile(tile) {
            actions.removeTile(tile);
            showToast({
                title: 'Tile removed',
                action: { label: 'Undo', onPress: () => actions.restoreTile(tile) },
            });
        }

        function stepTile(tile, commandName) {
            const placedTile = actions.placeTile(tile.id, getStepChanges(tile, commandName));
            AccessibilityInfo.announceForAccessibility(formatPosition(placedTile));
        }

        return {
            onEditTile: editTile,
            onEditPanel: () => setSheet({ name: 'panel' }),
            onOpenAddSheet: () => setSheet({ name: 'add' }),
            onPressCell: (startCell) => setSheet({ name: 'add', startCell }),
            onCloseSheet: () => setSheet(null),
            onToggleView: () => setIsListView((current) => !current),
            onReorder: actions.reorderTiles,
            onAddTiles: (templates, startCell) => selectNewTiles(actions.addTiles(templates, startCell)),
            onPressTile(tile, isSelected) {
                triggerHaptic('selection');
                // On a compact screen the settings would cover the resize handle, so the first tap only selects.
                if (!isCompact || isSelected) editTile(tile);
                else setSelectedTileId(tile.id);
            },
            onDrop(tileId, area) {
                triggerHaptic('light');
                setSelectedTileId(tileId);
                actions.placeTile(tileId, area);
            },
            onCommand(commandName, tile) {
                if (commandName === 'remove') removeTile(tile);
                else if (commandName === 'duplicate') selectNewTiles(actions.duplicateTile(tile));
                else stepTile(tile, commandName);
            },
        };
    }, [actions, isCompact]);

    useEditorShortcuts((commandName) => {
        if (commandName === 'undo' || commandName === 'redo') actions[commandName]();
        else if (commandName === 'deselect') setSelectedTileId(null);
        else if (selectedTile) handlers.onCommand(commandName, selectedTile);
        else return false;
        return true;
    });

    return { selectedTile, sheet, isListView, handlers };
}
