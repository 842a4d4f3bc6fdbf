import { router } from 'expo-router';
import Maximize from 'lucide-react-native/icons/maximize';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import Section from '../Section';

export default function KioskSection() {
    return (
        <Section title="Wall displays">
            <RowGroup>
                <ListRow
                    icon={Maximize}
                    title="Kiosk"
                    subtitle="Start panel, exit PIN and screen timers"
                    hasChevron
                    onPress={() => router.push('/settings/kiosk')}
                />
                <ListRow
                    icon={TabletSmartphone}
                    title="Screens"
                    subtitle="Pair and control your wall tablets"
                    hasChevron
                    onPress={() => router.push('/settings/screens')}
                />
            </RowGroup>
        </Section>
    );
}
