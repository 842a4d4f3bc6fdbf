import { skipToken, useQuery } from '@tanstack/react-query';
import Maximize from 'lucide-react-native/icons/maximize';
import Rocket from 'lucide-react-native/icons/rocket';
import { useServerMutation } from '../../../hooks/useServerMutation';
import { useServices } from '../../../hooks/useServices';
import { useKioskConfig } from '../../../stores/kioskStore';
import RowGroup from '../../RowGroup';
import ConfigToggleRow from './ConfigToggleRow';
import ExitPinRow from './ExitPinRow';
import PermissionNotice from './PermissionNotice';
import StartPanelRow from './StartPanelRow';

function BootPermissionNotice() {
    const { kioskAdmin } = useServices();
    const { data: canLaunchOnBoot } = useQuery({
        queryKey: ['kioskAdmin', 'canLaunchOnBoot'],
        queryFn: kioskAdmin ? () => kioskAdmin.canLaunchOnBoot() : skipToken,
    });
    const { mutate: openOverlaySettings } = useServerMutation({
        mutationFn: () => kioskAdmin.openOverlaySettings(),
        failureTitle: "Android settings didn't open",
    });

    if (canLaunchOnBoot !== false) return null;
    return (
        <PermissionNotice
            message="To open by itself after this device restarts, Tilelight needs “Display over other apps”."
            action={{ label: 'Open Android settings', onPress: openOverlaySettings }}
        />
    );
}

export default function StartupSection() {
    const { autoLaunch, startPanelId } = useKioskConfig();
    return (
        <>
            <RowGroup>
                <StartPanelRow />
                <ConfigToggleRow
                    name="autoLaunch"
                    icon={Rocket}
                    title="Open on startup"
                    subtitle={autoLaunch && !startPanelId && 'Choose a start panel first'}
                />
                <ConfigToggleRow name="hideSystemBars" icon={Maximize} title="Hide system bars" />
                <ExitPinRow />
            </RowGroup>
            {autoLaunch && <BootPermissionNotice />}
        </>
    );
}
