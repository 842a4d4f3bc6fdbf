import Plus from 'lucide-react-native/icons/plus';
import Redo2 from 'lucide-react-native/icons/redo-2';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet } from 'react-native';
import { MAX_TILE_COUNT } from '../../constants/limits';
import { COLORS } from '../../constants/tokens';
import Button from '../Button';
import IconButton from '../IconButton';
import ScreenHeader from '../ScreenHeader';
import SaveStatus from './SaveStatus';
import ViewModeButton from './ViewModeButton';

/** When `isCompact`, EditorToolbar holds Redo, the view mode and Add. */
export default function EditorHeader({ editor, palette, isCompact, isListView, handlers, onDone }) {
    const { draft, saveStatus, canUndo, canRedo, actions } = editor;
    const colors = { color: palette.text, backgroundColor: palette.control };
    const tileCountText = `${draft.tiles.length} of ${MAX_TILE_COUNT} tiles`;

    return (
        <ScreenHeader
            title={draft.panel.name}
            subtitle={
                <SaveStatus
                    status={saveStatus}
                    detail={!isCompact && tileCountText}
                    color={palette.secondaryText}
                />
            }
            color={palette.text}
        >
            <IconButton icon={Undo2} label="Undo" disabled={!canUndo} onPress={actions.undo} {...colors} />
            {!isCompact && (
                <>
                    <IconButton
                        icon={Redo2}
                        label="Redo"
                        disabled={!canRedo}
                        onPress={actions.redo}
                        {...colors}
                    />
                    <ViewModeButton isListView={isListView} onPress={handlers.onToggleView} {...colors} />
                </>
            )}
            <IconButton
                icon={SlidersHorizontal}
                label="Panel settings"
                onPress={handlers.onEditPanel}
                {...colors}
            />
            {!isCompact && (
                <Button
                    label="Add tile"
                    icon={Plus}
                    variant="secondary"
                    size="small"
                    style={styles.add}
                    onPress={handlers.onOpenAddSheet}
                />
            )}
            <Button label="Done" size="small" onPress={onDone} />
        </ScreenHeader>
    );
}

const styles = StyleSheet.create({
    // Opaque, so that the label stays legible on a light theme.
    add: { backgroundColor: COLORS.dialog },
});
