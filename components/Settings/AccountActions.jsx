import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { COLORS } from '../../constants/tokens';
import { useServerMutation } from '../../hooks/useServerMutation';
import { confirmAction } from '../../stores/confirmation';
import { deleteAccount, signOut } from '../../stores/session';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';

const SIGN_OUT_PROMPT = {
    title: 'Sign out of this device?',
    message: "Your panels stay in your account. You'll need an email code to sign in again.",
    confirmLabel: 'Sign out',
    isDestructive: true,
};

const DELETION_PROMPT = {
    title: 'Delete your account?',
    message:
        'This deletes your locations, panels, themes and photos for good, and everyone you share with loses access. Your devices stay in SmartThings.',
    confirmLabel: 'Delete everything',
    isDestructive: true,
};

export default function AccountActions() {
    const signOutMutation = useMutation({ mutationFn: signOut });
    const deletion = useServerMutation({
        mutationFn: deleteAccount,
        successTitle: 'Your account is deleted',
        failureTitle: "Couldn't delete your account",
    });

    async function handleSignOut() {
        if (await confirmAction(SIGN_OUT_PROMPT)) signOutMutation.mutate();
    }

    async function handleDelete() {
        if (await confirmAction(DELETION_PROMPT)) deletion.mutate();
    }

    return (
        <RowGroup>
            <ListRow
                icon={LogOut}
                title={signOutMutation.isPending ? 'Signing out…' : 'Sign out'}
                disabled={signOutMutation.isPending}
                onPress={handleSignOut}
            />
            <ListRow
                icon={Trash}
                title="Delete account"
                color={COLORS.error}
                disabled={deletion.isPending}
                onPress={handleDelete}
            />
        </RowGroup>
    );
}
