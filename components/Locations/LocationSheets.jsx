import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import { useServerMutation } from '../../hooks/useServerMutation';
import { deleteLocation, syncLocation, updateLocation } from '../../services/api/locations';
import { navigateToTab } from '../../services/navigation';
import { confirmAction } from '../../stores/confirmation';
import { isConnectorActive } from '../../utils/connectorStatus';
import { formatCount } from '../../utils/text';
import ActionMenu from '../ActionMenu';
import RenameSheet from '../RenameSheet';

function getRemovalMessage({ panelCount, connectorState }) {
    const panelText =
        panelCount > 0
            ? `This deletes its ${formatCount(panelCount, 'panel')} for good, with all tiles and sharing. `
            : '';
    const licenseText = connectorState === 'licensed' ? ' Its license comes back if you link it again.' : '';
    return `${panelText}Your devices stay in SmartThings.${licenseText}`;
}

/** The menu of a location, or its rename sheet. `sheet.type` selects one, and null closes it. */
export default function LocationSheets({ sheet: { type, location }, onChange }) {
    const { id, name } = location;
    const sync = useServerMutation({
        mutationFn: () => syncLocation(id),
        successTitle: 'Devices are up to date',
        failureTitle: "Couldn't refresh the devices",
    });
    const removal = useServerMutation({
        mutationFn: () => deleteLocation(id),
        successTitle: 'Location removed',
        failureTitle: "Couldn't remove the location",
        onSuccess: () => navigateToTab('/locations'),
    });
    const handleClose = () => onChange(null);

    async function handleRemove() {
        const isConfirmed = await confirmAction({
            title: `Remove ${name}?`,
            message: getRemovalMessage(location),
            confirmLabel: 'Remove location',
            isDestructive: true,
        });
        if (isConfirmed) removal.mutate();
    }

    if (type === 'rename') {
        return (
            <RenameSheet
                title="Rename location"
                name={name}
                saveName={(body) => updateLocation(id, body)}
                onClose={handleClose}
            />
        );
    }
    const actions = [
        location.connectorState === 'licensed' && {
            label: 'Renew license',
            icon: BadgeCheck,
            onPress: () => router.navigate(`/locations/${id}/checkout`),
        },
        isConnectorActive(location) && { label: 'Refresh devices', icon: RefreshCw, onPress: sync.mutate },
        { label: 'Activity', icon: ScrollText, onPress: () => router.navigate(`/locations/${id}/activity`) },
        { label: 'Rename', icon: TextCursorInput, onPress: () => onChange({ type: 'rename', location }) },
        { label: 'Remove', icon: Trash, isDestructive: true, onPress: handleRemove },
    ];
    return <ActionMenu title={name} actions={actions} onClose={handleClose} />;
}
