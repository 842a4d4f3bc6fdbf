import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { useKiosks } from '../../hooks/kiosk/useKiosks';
import Button from '../Button';
import DetailScreen from '../DetailScreen';
import EmptyState from '../EmptyState';
import FormScrollView from '../FormScrollView';
import IconButton from '../IconButton';
import QueryPlaceholder from '../QueryPlaceholder';
import StaleDataBanner from '../StaleDataBanner';
import KioskCard from './KioskCard';

const PAIR_ACTION = { icon: Plus, label: 'Pair a screen', onPress: () => router.push('/pair') };

export default function ScreensScreen() {
    const kiosksQuery = useKiosks();
    const kiosks = kiosksQuery.data;
    return (
        <DetailScreen
            title="Screens"
            subtitle="Your wall displays"
            backHref="/settings"
            actions={kiosks?.length > 0 && <IconButton {...PAIR_ACTION} />}
        >
            <FormScrollView>
                <StaleDataBanner query={kiosksQuery} />
                {!kiosks && <QueryPlaceholder query={kiosksQuery} rowHeights={[170, 170]} />}
                {kiosks?.map((kiosk) => (
                    <KioskCard key={kiosk.id} kiosk={kiosk} />
                ))}
                {kiosks?.length === 0 && (
                    <EmptyState
                        icon={TabletSmartphone}
                        title="No screens yet"
                        message="Open Tilelight on a tablet and tap “Use as a wall display”. Devices with remote admin on appear here too."
                    >
                        <Button {...PAIR_ACTION} />
                    </EmptyState>
                )}
            </FormScrollView>
        </DetailScreen>
    );
}
