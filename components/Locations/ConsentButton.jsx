import { useHubConsent } from '../../hooks/useHubConsent';
import Button from '../Button';

/** Begins linking a new location, or reconnecting `locationId`. */
export default function ConsentButton({ locationId, ...buttonProps }) {
    const { openConsent, isOpening } = useHubConsent(locationId);
    return <Button isLoading={isOpening} onPress={openConsent} {...buttonProps} />;
}
