import EmptyState from '../EmptyState';
import Screen from '../Screen';
import KioskHeader from './KioskHeader';

/** Takes the place of a panel. Its only controls are the header's. */
export default function KioskNotice(emptyStateProps) {
    return (
        <Screen>
            <KioskHeader title="Tilelight" />
            <EmptyState {...emptyStateProps} />
        </Screen>
    );
}
