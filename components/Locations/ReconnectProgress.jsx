import { useEffect } from 'react';
import { ActivityIndicator } from 'react-native';
import { COLORS } from '../../constants/tokens';
import { useReconnectLocation } from '../../hooks/useReconnectLocation';
import { isTransientError } from '../../utils/errors';
import EmptyState from '../EmptyState';
import ErrorState from '../ErrorState';
import ConsentFailure from './ConsentFailure';

/** Applies a grant that names its location. There is nothing to choose, so it starts on mount. */
export default function ReconnectProgress({ grant: { id, locationId } }) {
    const { mutate, error } = useReconnectLocation(id);
    useEffect(() => mutate(locationId), [mutate, locationId]);

    if (!error) {
        return (
            <EmptyState
                illustration={<ActivityIndicator aria-hidden size="large" color={COLORS.textAccent} />}
                title="Reconnecting…"
            />
        );
    }
    if (isTransientError(error)) return <ErrorState error={error} onRetry={() => mutate(locationId)} />;
    const reason = error.code === 'consentExpired' ? 'expired' : error.code;
    return <ConsentFailure reason={reason} locationId={locationId} />;
}
