import { skipToken, useQuery } from '@tanstack/react-query';
import Maximize from 'lucide-react-native/icons/maximize';
import Rocket from 'lucide-react-native/icons/rocket';
import { Platform } from 'react-native';
import { useServerMutation } from '../../../hooks/useServerMutation';
import { useServices } from '../../../hooks/useServices';
import { useKioskConfig } from '../../../stores/kioskStore';
import AppText from '../../AppText';
import RowGroup from '../../RowGroup';
import Section from '../../Section';
import ConfigToggleRow from './ConfigToggleRow';
import ExitPinRow from './ExitPinRow';
import PermissionNotice from './PermissionNotice';
import StartPanelRow from './StartPanelRow';

const SYSTEM_LOCK_HINT = Platform.select({
    android: 'turn on App pinning in Android Settings › Security',
    ios: 'turn on Guided Access in Settings › Accessibility',
    default: 'use App pinning on Android or Guided Access on an iPad',
});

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
    const { autoLaunch, exitPin, startPanelId } = useKioskConfig();
    return (
        <Section title="Kiosk mode">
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
            {exitPin && (
                <AppText variant="caption">
                    {`The exit PIN keeps people on the panel. To keep them from leaving Tilelight too, ${SYSTEM_LOCK_HINT}.`}
                </AppText>
            )}
        </Section>
    );
}
