import { router } from 'expo-router';

/** Goes back, or to `fallbackHref` when a deep link left no history. */
export function navigateBack(fallbackHref) {
    if (router.canGoBack()) router.back();
    else router.replace(fallbackHref);
}

/** Shows a tab, closing any screens stacked above the tabs. */
export function navigateToTab(href) {
    if (router.canDismiss()) router.dismissTo(href);
    else router.navigate(href);
}
