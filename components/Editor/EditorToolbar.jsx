import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { COLORS, MAX_WIDTHS_PX, RADII, SHADOWS, SPACING } from '../../constants/tokens';
import AppText from '../AppText';
import Button from '../Button';
import IconButton from '../IconButton';
import ViewModeButton from './ViewModeButton';

export const TOOLBAR_HEIGHT_PX = 62;

/** Redo floats above the toolbar while `onRedo` is set, because a phone's header has no room for it. */
export default function EditorToolbar({ selectedTile, isListView, bottom, handlers, onRedo }) {
    return (
        <View style={[styles.frame, { bottom }]}>
            {onRedo && (
                <Button
                    label="Redo"
                    icon={Redo2}
                    variant="secondary"
                    size="small"
                    style={styles.surface}
                    onPress={onRedo}
                />
            )}
            <View role="toolbar" style={[styles.surface, styles.toolbar]}>
                {selectedTile ? (
                    <>
                        <IconButton
                            icon={Pencil}
                            label="Edit tile"
                            onPress={() => handlers.onEditTile(selectedTile)}
                            variant="plain"
                        />
                        <IconButton
                            icon={Copy}
                            label="Duplicate tile"
                            onPress={() => handlers.onCommand('duplicate', selectedTile)}
                            variant="plain"
                        />
                        <IconButton
                            icon={Trash}
                            label="Remove tile"
                            color={COLORS.error}
                            onPress={() => handlers.onCommand('remove', selectedTile)}
                            variant="plain"
                        />
                    </>
                ) : (
                    <AppText variant="caption" style={styles.hint}>
                        {`Tap a tile to edit,\n${isListView ? 'drag to reorder' : 'hold to move it'}`}
                    </AppText>
                )}
                <ViewModeButton variant="plain" isListView={isListView} onPress={handlers.onToggleView} />
                <Button label="Add tile" icon={Plus} size="small" onPress={handlers.onOpenAddSheet} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        position: 'absolute',
        left: SPACING.gutter,
        right: SPACING.gutter,
        alignItems: 'center',
        gap: SPACING.gap,
        pointerEvents: 'box-none',
    },
    surface: {
        borderWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.dialog,
        boxShadow: SHADOWS.floating,
    },
    hint: { flex: 1, paddingLeft: 14 },
    toolbar: {
        width: '100%',
        minWidth: 310,
        maxWidth: MAX_WIDTHS_PX.form,
        minHeight: TOOLBAR_HEIGHT_PX,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingHorizontal: 8,
        borderRadius: RADII.capsule,
    },
});
