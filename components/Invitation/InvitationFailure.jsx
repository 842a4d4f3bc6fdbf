import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Unlink from 'lucide-react-native/icons/unlink';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import Button from '../Button';
import EmptyState from '../EmptyState';
import ErrorState from '../ErrorState';

const INVALID_LINK_EXPLANATION = {
    icon: Unlink,
    title: "This link doesn't work",
    message: 'Part of it may be missing, or the panel was deleted. Try the link in your email again.',
};

const EXPLANATIONS = {
    invitationWrongAccount: {
        icon: UserRoundX,
        title: 'This is for a different account',
        message: 'Sign in with the address that the invitation was sent to.',
    },
    invitationExpired: {
        icon: Hourglass,
        title: 'This invitation has expired',
        message: 'Ask the person who invited you to send it again.',
    },
    invitationRevoked: {
        icon: EyeOff,
        title: 'This invitation was withdrawn',
        message: 'The panel is no longer shared through this link. Ask its owner for a new one.',
    },
    invitationUsed: {
        icon: CircleCheck,
        title: "You've already accepted",
        message: 'The panel is in your panels, under Shared with me.',
    },
    notFound: INVALID_LINK_EXPLANATION,
    invalidRequest: INVALID_LINK_EXPLANATION,
};

export default function InvitationFailure({ error, onRetry, onSwitchAccount }) {
    if (!EXPLANATIONS[error.code]) return <ErrorState error={error} onRetry={onRetry} />;
    return (
        <EmptyState {...EXPLANATIONS[error.code]}>
            {error.code === 'invitationWrongAccount' ? (
                <Button label="Switch account" onPress={onSwitchAccount} />
            ) : (
                <Button
                    label="Go to your panels"
                    variant="secondary"
                    onPress={() => router.replace('/panels')}
                />
            )}
        </EmptyState>
    );
}
