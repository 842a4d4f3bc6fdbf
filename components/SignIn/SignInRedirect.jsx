import { Redirect, useGlobalSearchParams, usePathname, useSegments } from 'expo-router';
import { useState } from 'react';

function useCurrentHref() {
    const pathname = usePathname();
    const segments = useSegments();
    const queryEntries = Object.entries(useGlobalSearchParams()).filter(
        ([name]) => !segments.includes(`[${name}]`),
    );
    return queryEntries.length > 0 ? `${pathname}?${new URLSearchParams(queryEntries)}` : pathname;
}

/** Redirects to Sign in. With `shouldResume`, signing in returns to the current URL. */
export default function SignInRedirect({ shouldResume }) {
    const [next] = useState(useCurrentHref());
    return <Redirect href={{ pathname: '/sign-in', params: shouldResume && next !== '/' ? { next } : {} }} />;
}
