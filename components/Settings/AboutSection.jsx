import Constants from 'expo-constants';
import { router } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import AppText from '../AppText';
import IconDisc from '../IconDisc';
import ListRow from '../ListRow';
import Logo from '../Logo';
import RowGroup from '../RowGroup';
import Section from '../Section';

export default function AboutSection() {
    return (
        <Section title="About">
            <RowGroup>
                <ListRow
                    leading={
                        <IconDisc>
                            <Logo size={18} />
                        </IconDisc>
                    }
                    title="Tilelight"
                    value={`Version ${Constants.expoConfig.version}`}
                />
                <ListRow
                    icon={ScrollText}
                    title="Open-source licenses"
                    hasChevron
                    onPress={() => router.navigate('/settings/licenses')}
                />
            </RowGroup>
            <AppText variant="caption">
                Tilelight is not a product of Samsung or SmartThings. Use the SmartThings app to add devices
                and to set up scenes and automations.
            </AppText>
        </Section>
    );
}
