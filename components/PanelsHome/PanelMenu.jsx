import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Copy from 'lucide-react-native/icons/copy';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useServerMutation } from '../../hooks/useServerMutation';
import { deletePanel, duplicatePanel } from '../../services/api/panels';
import { revokeShare } from '../../services/api/shares';
import { confirmAction } from '../../stores/confirmation';
import { isOwnedPanel } from '../../utils/panelList';
import { formatCount } from '../../utils/text';
import ActionMenu from '../ActionMenu';

function getDeletionMessage({ tileCount, shareCount }) {
    const tileText = tileCount > 0 ? ` and its ${formatCount(tileCount, 'tile')}` : '';
    const shareText = shareCount > 0 ? " Everyone it's shared with loses access." : '';
    return `This deletes the panel${tileText} for good.${shareText}`;
}

export default function PanelMenu({ panel, canReorder, onRename, onReorder, onClose }) {
    const duplication = useServerMutation({
        mutationFn: () => duplicatePanel(panel.id, {}),
        successTitle: 'Panel duplicated',
        failureTitle: "Couldn't duplicate the panel",
    });
    const deletion = useServerMutation({
        mutationFn: () => deletePanel(panel.id),
        successTitle: 'Panel deleted',
        failureTitle: "Couldn't delete the panel",
    });
    const revocation = useServerMutation({
        mutationFn: () => revokeShare(panel.shareId),
        successTitle: 'You left the panel',
        failureTitle: "Couldn't leave the panel",
    });

    async function handleDelete() {
        const isConfirmed = await confirmAction({
            title: `Delete ${panel.name}?`,
            message: getDeletionMessage(panel),
            confirmLabel: 'Delete panel',
            isDestructive: true,
        });
        if (isConfirmed) deletion.mutate();
    }

    async function handleLeave() {
        const isConfirmed = await confirmAction({
            title: `Leave ${panel.name}?`,
            message: `You'll need a new invitation from ${panel.ownerName} to open it again.`,
            confirmLabel: 'Leave panel',
            isDestructive: true,
        });
        if (isConfirmed) revocation.mutate();
    }

    const menu = isOwnedPanel(panel)
        ? {
              subtitle: panel.locationName,
              actions: [
                  {
                      label: 'Edit tiles',
                      icon: Pencil,
                      onPress: () => router.navigate(`/panels/${panel.id}/edit`),
                  },
                  {
                      label: 'Share',
                      icon: UserRoundPlus,
                      onPress: () => router.navigate(`/panels/${panel.id}/share`),
                  },
                  { label: 'Rename', icon: TextCursorInput, onPress: onRename },
                  { label: 'Duplicate', icon: Copy, onPress: duplication.mutate },
                  canReorder && { label: 'Reorder panels', icon: ArrowUpDown, onPress: onReorder },
                  { label: 'Delete', icon: Trash, isDestructive: true, onPress: handleDelete },
              ],
          }
        : {
              subtitle: `${panel.locationName} · shared by ${panel.ownerName}`,
              actions: [{ label: 'Leave', icon: LogOut, isDestructive: true, onPress: handleLeave }],
          };
    return <ActionMenu title={panel.name} onClose={onClose} {...menu} />;
}
