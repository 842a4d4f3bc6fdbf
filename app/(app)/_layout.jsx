import { Stack } from 'expo-router';
import { useState } from 'react';
import SignInRedirect from '../../components/SignIn/SignInRedirect';
import { usePurchaseRecovery } from '../../hooks/usePurchaseRecovery';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useSessionStore } from '../../stores/session';

export default function SignedInLayout() {
    const isSignedIn = useSessionStore((state) => state.token !== null);
    const [wasSignedInOnMount] = useState(isSignedIn);
    const animation = useReducedMotion() ? 'fade' : 'slide_from_right';
    usePurchaseRecovery(isSignedIn);

    // After a sign-out the next user may be someone else, so only a deep link is resumed.
    if (!isSignedIn) return <SignInRedirect shouldResume={!wasSignedInOnMount} />;
    return <Stack screenOptions={{ headerShown: false, animation }} />;
}
