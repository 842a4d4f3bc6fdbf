import EyeOff from 'lucide-react-native/icons/eye-off';
import { navigateToTab } from '../../services/navigation';
import { usePanelStore } from '../../stores/panelStore';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Screen from '../Screen';

const MESSAGES = {
    revoked: 'The owner stopped sharing this panel with you.',
    deleted: 'This panel has been deleted.',
    notFound: "This panel was deleted, or isn't shared with you.",
};

export default function AccessRemovedView() {
    const removalReason = usePanelStore((state) => state.removalReason);
    return (
        <Screen>
            <EmptyState icon={EyeOff} title="Access removed" message={MESSAGES[removalReason]}>
                <Button label="Back to panels" variant="secondary" onPress={() => navigateToTab('/panels')} />
            </EmptyState>
        </Screen>
    );
}
