import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ServerOff from 'lucide-react-native/icons/server-off';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/tokens';
import { useHubConsent } from '../../hooks/useHubConsent';
import { useIsKioskActive } from '../../stores/kioskStore';
import { usePanelStore } from '../../stores/panelStore';
import { getStatusColor } from '../../utils/palette';
import Banner from '../Banner';

// `connecting` has no banner: it usually ends within a second, and a banner would shift the tiles.
const BANNERS = {
    offline: { icon: WifiOff, status: 'alert', message: 'Offline — showing last known states' },
    unreachable: {
        icon: ServerOff,
        status: 'alert',
        message: "Can't reach server — showing last known states",
    },
    hubUnreachable: {
        icon: CloudOff,
        status: 'warning',
        message: "SmartThings isn't responding — states may be out of date",
    },
    expired: { icon: Hourglass, status: 'warning', message: 'License needed' },
    unauthorized: { icon: Unplug, status: 'alert', message: 'SmartThings connection lost' },
};

export default function StaleBanner({ palette, staleReason }) {
    const isKioskActive = useIsKioskActive();
    const canManage = usePanelStore((state) => state.role === 'owner') && !isKioskActive;
    const locationId = usePanelStore((state) => state.location?.id);
    const { openConsent, isOpening } = useHubConsent(locationId);
    if (!BANNERS[staleReason]) return null;

    const { icon, status, message } = BANNERS[staleReason];
    const ownerAction = {
        expired: {
            label: 'Buy license',
            onPress: () => router.navigate(`/locations/${locationId}/checkout`),
        },
        unauthorized: { label: 'Reconnect', onPress: openConsent, isLoading: isOpening },
    }[staleReason];
    return (
        <Banner
            icon={icon}
            color={getStatusColor(palette, status)}
            message={ownerAction && !canManage ? `${message} — let the owner know` : message}
            action={canManage && ownerAction}
            style={styles.banner}
        />
    );
}

const styles = StyleSheet.create({
    banner: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.gap },
});
