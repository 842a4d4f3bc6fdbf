import { Redirect, useLocalSearchParams } from 'expo-router';
import { createDeferredComponent } from '../components/createDeferredComponent';
import { useSessionStore } from '../stores/session';

// Excludes "//host" and absolute URLs, which would make `next` an open redirect.
const INTERNAL_PATH_PATTERN = /^\/[a-z]/;

const SignInScreen = createDeferredComponent('SignInScreen');

export default function SignInRoute() {
    const next = String(useLocalSearchParams().next);
    const isSignedIn = useSessionStore((state) => state.token !== null);
    if (isSignedIn) return <Redirect href={INTERNAL_PATH_PATTERN.test(next) ? next : '/'} />;
    return <SignInScreen />;
}
