import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { getErrorMessage } from '../utils/errorMessages';
import { isUnreachableError } from '../utils/errors';
import Button from './Button';
import EmptyState from './EmptyState';

export default function ErrorState({ error, onRetry, children }) {
    const content = isUnreachableError(error)
        ? { icon: CloudOff, title: getErrorMessage(error), message: 'Check your connection and try again.' }
        : { icon: TriangleAlert, title: "That didn't work", message: getErrorMessage(error) };
    return (
        <EmptyState {...content}>
            <Button label="Try again" variant="secondary" onPress={onRetry} />
            {children}
        </EmptyState>
    );
}
