import BadgeAlert from 'lucide-react-native/icons/badge-alert';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Unplug from 'lucide-react-native/icons/unplug';
import { useServerTime } from '../../hooks/useServerTime';
import { getConnectorLabel } from '../../utils/connectorStatus';
import StatusChip from '../StatusChip';

const APPEARANCES = {
    trial: { tone: 'warning', icon: Hourglass },
    licensed: { tone: 'success', icon: BadgeCheck },
    expired: { tone: 'error', icon: BadgeAlert },
    unauthorized: { tone: 'error', icon: Unplug },
};

export default function ConnectorChip({ location }) {
    return (
        <StatusChip
            label={getConnectorLabel(location, useServerTime())}
            {...APPEARANCES[location.connectorState]}
        />
    );
}
