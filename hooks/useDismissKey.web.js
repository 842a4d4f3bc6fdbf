import { useEffect } from 'react';

/** Routes the Escape key and the browser's Back button to `onDismiss` while it is defined. */
export function useDismissKey(onDismiss) {
    useEffect(() => {
        if (!onDismiss) return undefined;
        const handleKeyDown = (event) => event.key === 'Escape' && onDismiss();
        // Capture phase, because react-native-web's TextInput stops the propagation of key events.
        document.addEventListener('keydown', handleKeyDown, true);
        window.addEventListener('popstate', onDismiss);
        return () => {
            document.removeEventListener('keydown', handleKeyDown, true);
            window.removeEventListener('popstate', onDismiss);
        };
    }, [onDismiss]);
}
