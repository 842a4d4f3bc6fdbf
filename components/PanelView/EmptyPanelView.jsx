import { router } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import { useIsKioskActive } from '../../stores/kioskStore';
import { usePanelStore } from '../../stores/panelStore';
import Button from '../Button';
import EmptyState from '../EmptyState';

export default function EmptyPanelView({ palette }) {
    const panelId = usePanelStore((state) => state.panelId);
    const isKioskActive = useIsKioskActive();
    const isOwner = usePanelStore((state) => state.role === 'owner');
    return (
        <EmptyState
            icon={LayoutGrid}
            title="No tiles yet"
            message={
                isOwner
                    ? 'Add your lights, locks and sensors.'
                    : 'Tiles appear here as soon as the owner adds them.'
            }
            color={palette.text}
            secondaryColor={palette.secondaryText}
            iconColor={palette.text}
        >
            {isOwner && !isKioskActive && (
                <Button
                    label="Add tiles"
                    icon={Plus}
                    onPress={() => router.push(`/panels/${panelId}/edit`)}
                />
            )}
        </EmptyState>
    );
}
