import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import LoadedPanelView from '../PanelView/LoadedPanelView';
import PanelSkeleton from '../PanelView/PanelSkeleton';
import Screen from '../Screen';
import KioskHeader from './KioskHeader';
import KioskNotice from './KioskNotice';

const NOTICES = {
    removed: {
        icon: Lock,
        title: 'Access removed',
        message: 'This panel was deleted or is no longer shared. Exit kiosk mode to choose another.',
    },
    failed: {
        icon: CloudOff,
        title: "Can't reach server",
        message: 'The panel comes back by itself as soon as the connection does.',
    },
};

export default function KioskPanel({ status }) {
    if (status === 'ready') return <LoadedPanelView />;
    if (status in NOTICES) return <KioskNotice {...NOTICES[status]} />;
    return (
        <Screen>
            <KioskHeader title="Loading…" />
            <PanelSkeleton />
        </Screen>
    );
}
