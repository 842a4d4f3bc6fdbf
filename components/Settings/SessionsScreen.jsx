import sortBy from 'lodash/sortBy';
import { useSessions } from '../../hooks/useSessions';
import DetailScreen from '../DetailScreen';
import FormScrollView from '../FormScrollView';
import QueryPlaceholder from '../QueryPlaceholder';
import RowGroup from '../RowGroup';
import StaleDataBanner from '../StaleDataBanner';
import SessionRow from './SessionRow';

export default function SessionsScreen() {
    const sessionsQuery = useSessions();
    const sessions = sortBy(sessionsQuery.data, ({ isCurrent }) => !isCurrent);
    return (
        <DetailScreen
            title="Signed-in devices"
            subtitle="Sign out any you don't recognize"
            backHref="/settings"
        >
            <FormScrollView>
                <StaleDataBanner query={sessionsQuery} />
                {sessionsQuery.data ? (
                    <RowGroup>
                        {sessions.map((session) => (
                            <SessionRow key={session.id} session={session} />
                        ))}
                    </RowGroup>
                ) : (
                    <QueryPlaceholder query={sessionsQuery} rowHeights={[200]} />
                )}
            </FormScrollView>
        </DetailScreen>
    );
}
