import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Routes Android's Back button to `onDismiss` while it is defined. */
export function useDismissKey(onDismiss) {
    useEffect(() => {
        if (!onDismiss) return undefined;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onDismiss();
            return true;
        });
        return () => subscription.remove();
    }, [onDismiss]);
}
