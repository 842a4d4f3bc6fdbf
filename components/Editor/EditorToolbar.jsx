import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { COLORS, MAX_WIDTHS_PX, RADII, SHADOWS, SPACING } from '../../constants/tokens';
import Button from '../Button';
import IconButton from '../IconButton';
import ViewModeButton from './ViewModeButton';

export const TOOLBAR_HEIGHT_PX = 62;

export default function EditorToolbar({ selectedTile, isListView, bottom, handlers }) {
    const tileButtonProps = { variant: 'plain', disabled: !selectedTile };
    return (
        <View style={[styles.frame, { bottom }]}>
            <View role="toolbar" style={styles.toolbar}>
                <IconButton
                    icon={Pencil}
                    label="Edit tile"
                    onPress={() => handlers.onEditTile(selectedTile)}
                    {...tileButtonProps}
                />
                <IconButton
                    icon={Copy}
                    label="Duplicate tile"
                    onPress={() => handlers.onCommand('duplicate', selectedTile)}
                    {...tileButtonProps}
                />
                <IconButton
                    icon={Trash}
                    label="Remove tile"
                    color={COLORS.error}
                    onPress={() => handlers.onCommand('remove', selectedTile)}
                    {...tileButtonProps}
                />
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
        pointerEvents: 'box-none',
    },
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
        borderWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.dialog,
        boxShadow: SHADOWS.floating,
    },
});
