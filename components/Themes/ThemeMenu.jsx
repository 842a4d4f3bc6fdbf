import pick from 'lodash/pick';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { THEME_COLOR_NAMES } from '../../constants/themeColors';
import { useServerMutation } from '../../hooks/useServerMutation';
import { createTheme, deleteTheme } from '../../services/api/themes';
import { confirmAction } from '../../stores/confirmation';
import { formatCount, getCopyName } from '../../utils/text';
import { getThemeCaption, getThemePanelIds } from '../../utils/themeUsage';
import ActionMenu from '../ActionMenu';

export default function ThemeMenu({ theme, panels, onClose }) {
    const duplication = useServerMutation({
        mutationFn: () => createTheme({ name: getCopyName(theme.name), ...pick(theme, THEME_COLOR_NAMES) }),
        successTitle: 'Theme duplicated',
        failureTitle: "Couldn't duplicate the theme",
    });
    const deletion = useServerMutation({
        mutationFn: () => deleteTheme(theme.id),
        successTitle: 'Theme deleted',
        failureTitle: "Couldn't delete the theme",
    });

    async function handleDelete() {
        const panelCount = getThemePanelIds(theme, panels).length;
        const isConfirmed = await confirmAction({
            title: `Delete ${theme.name}?`,
            message:
                panelCount > 0
                    ? `${formatCount(panelCount, 'panel')} will go back to the default theme.`
                    : "This can't be undone.",
            confirmLabel: 'Delete theme',
            isDestructive: true,
        });
        if (isConfirmed) deletion.mutate();
    }

    const actions = [
        { label: 'Duplicate', icon: Copy, onPress: duplication.mutate },
        !theme.isBuiltIn && { label: 'Delete', icon: Trash, isDestructive: true, onPress: handleDelete },
    ];
    return (
        <ActionMenu
            title={theme.name}
            subtitle={getThemeCaption(theme, panels)}
            actions={actions}
            onClose={onClose}
        />
    );
}
