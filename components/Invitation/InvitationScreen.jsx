import { router } from 'expo-router';
import { Platform } from 'react-native';
import { useServerMutation } from '../../hooks/useServerMutation';
import { acceptShare } from '../../services/api/shares';
import { signOut, useSessionStore } from '../../stores/session';
import Button from '../Button';
import EmptyState from '../EmptyState';
import FormScrollView from '../FormScrollView';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';
import TileIllustration from '../TileIllustration';
import InvitationFailure from './InvitationFailure';
import OpenInAppButton from './OpenInAppButton';

export default function InvitationScreen({ token }) {
    const email = useSessionStore((state) => state.user?.email);
    const path = `/invitations/${encodeURIComponent(token)}`;
    const acceptance = useServerMutation({
        mutationFn: () => acceptShare(token),
        onSuccess: ({ panelId }) => router.replace(`/panels/${panelId}`),
    });

    function openSignIn() {
        router.replace({ pathname: '/sign-in', params: { next: path } });
    }

    async function switchAccount() {
        await signOut();
        openSignIn();
    }

    return (
        <Screen>
            <ScreenHeader title="Tilelight" subtitle={email} backHref={email && '/'} />
            <FormScrollView>
                {email && acceptance.error ? (
                    <InvitationFailure
                        error={acceptance.error}
                        onRetry={acceptance.mutate}
                        onSwitchAccount={switchAccount}
                    />
                ) : (
                    <EmptyState
                        illustration={<TileIllustration iconId="home" />}
                        title="You're invited to a panel"
                        message={
                            email
                                ? 'Accept to open it now. It stays in your panels, under Shared with me.'
                                : 'Sign in with the address that got this invitation. New here? Your account is free.'
                        }
                    >
                        {email ? (
                            <Button
                                label="Accept invitation"
                                isLoading={acceptance.isPending}
                                onPress={acceptance.mutate}
                            />
                        ) : (
                            <Button label="Sign in to accept" onPress={openSignIn} />
                        )}
                        {Platform.OS === 'web' && <OpenInAppButton path={path} />}
                    </EmptyState>
                )}
            </FormScrollView>
        </Screen>
    );
}
