import { router } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';
import { useShares } from '../../hooks/useShares';
import EmptyState from '../EmptyState';
import ListRow from '../ListRow';
import QueryPlaceholder from '../QueryPlaceholder';
import RowGroup from '../RowGroup';
import Section from '../Section';
import StaleDataBanner from '../StaleDataBanner';
import ShareRow from './ShareRow';

function ShareSection({ title, shares }) {
    if (shares.length === 0) return null;
    return (
        <Section title={title}>
            <RowGroup>
                {shares.map((share) => (
                    <ShareRow key={share.id} share={share} />
                ))}
            </RowGroup>
        </Section>
    );
}

export default function ShareList({ panel }) {
    const query = useShares(panel.id);
    const { data: shares } = query;

    if (!shares) return <QueryPlaceholder query={query} rowHeights={[134, 68]} />;
    return (
        <>
            <StaleDataBanner query={query} />
            {shares.length === 0 && (
                <EmptyState
                    icon={Users}
                    title="Only you, so far"
                    message="People you invite see this panel and nothing else in your home."
                />
            )}
            <ShareSection
                title="People with access"
                shares={shares.filter(({ state }) => state === 'active')}
            />
            <ShareSection title="Invited" shares={shares.filter(({ state }) => state === 'pending')} />
            <RowGroup>
                <ListRow
                    icon={ScrollText}
                    title="Activity"
                    subtitle="See who did what, and when"
                    hasChevron
                    onPress={() => router.navigate(`/locations/${panel.locationId}/activity`)}
                />
            </RowGroup>
        </>
    );
}
