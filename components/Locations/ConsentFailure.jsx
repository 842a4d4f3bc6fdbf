import Unplug from 'lucide-react-native/icons/unplug';
import { navigateToTab } from '../../services/navigation';
import Button from '../Button';
import EmptyState from '../EmptyState';
import ConsentButton from './ConsentButton';

const EXPLANATIONS = {
    denied: {
        title: "Access wasn't allowed",
        message:
            'Tilelight needs your permission in SmartThings to show and control your devices. Nothing was linked.',
    },
    expired: {
        title: 'This link has expired',
        message: 'A SmartThings link works once, for a few minutes. Start again to get a new one.',
    },
    locationMismatch: {
        title: "That's a different home",
        message: 'To reconnect, choose the same location in SmartThings as before.',
    },
    failed: {
        title: "Couldn't link SmartThings",
        message: "SmartThings didn't finish the connection. Nothing was linked.",
    },
};

export default function ConsentFailure({ reason, locationId }) {
    return (
        <EmptyState icon={Unplug} {...EXPLANATIONS.failed} {...EXPLANATIONS[reason]}>
            <ConsentButton label="Try again" locationId={locationId} />
            <Button label="Back to locations" variant="plain" onPress={() => navigateToTab('/locations')} />
        </EmptyState>
    );
}
