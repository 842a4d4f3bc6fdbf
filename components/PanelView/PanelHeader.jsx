import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useIsKioskActive } from '../../stores/kioskStore';
import { usePanelStore } from '../../stores/panelStore';
import { formatAge } from '../../utils/text';
import { joinStateText } from '../../utils/tiles/describeTile';
import IconButton from '../IconButton';
import KioskHeader from '../Kiosk/KioskHeader';
import StartKioskButton from '../Kiosk/StartKioskButton';
import ScreenHeader from '../ScreenHeader';
import SummaryChips from './SummaryChips';

const DISCONNECTED_REASONS = ['offline', 'unreachable'];

function getSubtitle({ location, role, serverTime }, staleReason, nowMs) {
    if (staleReason === 'connecting') return 'Updating…';
    const updatedAt = DISCONNECTED_REASONS.includes(staleReason) ? serverTime : location?.lastSyncAt;
    if (staleReason && updatedAt) return `Updated ${formatAge(updatedAt, nowMs)}`;
    return joinStateText(location?.name, role === 'viewer' && 'Viewing');
}

export default function PanelHeader({ palette, staleReason }) {
    const { isWide } = useFormFactor();
    const isKioskActive = useIsKioskActive();
    const nowMs = useCurrentMinute(staleReason !== null);
    const panel = usePanelStore((state) => state.panel);
    const isOwner = usePanelStore((state) => state.role === 'owner');
    const subtitle = usePanelStore((state) => getSubtitle(state, staleReason, nowMs));

    const canManage = isOwner && !DISCONNECTED_REASONS.includes(staleReason);
    const buttonColors = { color: palette.text, backgroundColor: palette.control };
    const summary = isWide && !staleReason && <SummaryChips palette={palette} />;

    if (isKioskActive) {
        return (
            <KioskHeader title={panel.name} subtitle={subtitle} palette={palette}>
                {summary}
            </KioskHeader>
        );
    }
    return (
        <ScreenHeader
            title={panel.name}
            subtitle={subtitle}
            backHref="/panels"
            color={palette.text}
            secondaryColor={palette.secondaryText}
            buttonColor={palette.control}
        >
            {summary}
            {canManage && isWide && (
                <IconButton
                    icon={UserRoundPlus}
                    label="Share panel"
                    {...buttonColors}
                    onPress={() => router.push(`/panels/${panel.id}/share`)}
                />
            )}
            {canManage && (
                <IconButton
                    icon={Pencil}
                    label="Edit panel"
                    {...buttonColors}
                    onPress={() => router.push(`/panels/${panel.id}/edit`)}
                />
            )}
            <StartKioskButton panelId={panel.id} palette={palette} />
        </ScreenHeader>
    );
}
