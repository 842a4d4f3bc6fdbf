import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { confirmDiscard } from '../stores/confirmation';

/** Asks before Back, a swipe or a link closes a screen while `hasUnsavedChanges`. */
export function useDiscardGuard(hasUnsavedChanges) {
    const navigation = useNavigation();
    usePreventRemove(hasUnsavedChanges, async ({ data }) => {
        if (await confirmDiscard()) navigation.dispatch(data.action);
    });
}
