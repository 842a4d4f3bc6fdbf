import EmptyState from '../EmptyState';
import Screen from '../Screen';
import KioskHeader from './KioskHeader';

/** Takes the place of a panel. Its only control is the exit button. */
export default function KioskNotice(emptyStateProps) {
    return (
        <Screen>
            <KioskHeader title="Tilelight" />
            <EmptyState {...emptyStateProps} />
        </Screen>
    );
}
