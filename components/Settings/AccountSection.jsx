import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import { COLORS } from '../../constants/tokens';
import { confirmAction } from '../../stores/confirmation';
import { signOut, useSessionStore } from '../../stores/session';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import Section from '../Section';

export default function AccountSection() {
    const email = useSessionStore((state) => state.user?.email);
    const { mutate: startSignOut, isPending: isSigningOut } = useMutation({ mutationFn: signOut });

    async function handleSignOut() {
        const isConfirmed = await confirmAction({
            title: 'Sign out of this device?',
            message: "Your panels stay in your account. You'll need an email code to sign in again.",
            confirmLabel: 'Sign out',
            isDestructive: true,
        });
        if (isConfirmed) startSignOut();
    }

    return (
        <Section title="Account">
            <RowGroup>
                <ListRow icon={Mail} title={email} subtitle="Sign-in codes go to this address" />
                <ListRow
                    icon={LogOut}
                    title={isSigningOut ? 'Signing out…' : 'Sign out'}
                    color={COLORS.error}
                    disabled={isSigningOut}
                    onPress={handleSignOut}
                />
            </RowGroup>
        </Section>
    );
}
