import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import { formatDuration } from '../../utils/timeFormat';
import Banner from '../Banner';

function getStaleMessage({ health, healthChangedAt }, isStale, nowMs) {
    if (health === 'removed')
        return 'Removed from SmartThings. The owner can point this tile at another device.';
    if (health === 'offline') {
        const duration = healthChangedAt && formatDuration(healthChangedAt, nowMs);
        return `${duration ? `Offline for ${duration}` : 'Offline'}. This is its last known state.`;
    }
    return isStale ? 'This is the last known state.' : null;
}

/** Says why the device's state may be out of date, or why it has no controls. */
export default function DeviceNotice({ device, isStale, isDelayed, nowMs }) {
    const staleMessage = getStaleMessage(device, isStale, nowMs);
    if (staleMessage) return <Banner tone="warning" icon={CloudOff} message={staleMessage} />;
    if (isDelayed) return <Banner tone="info" icon={Info} message="Updates about every 30 minutes." />;
    if (device.supported) return null;
    return (
        <Banner
            tone="info"
            icon={Info}
            message="Limited control. Use the SmartThings app to operate this device."
        />
    );
}
