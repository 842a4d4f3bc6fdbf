import { useRef } from 'react';

/** Returns Pressable handlers with which the release of a long press does nothing. `onLongPress` is optional. */
export function useLongPressHandlers(onLongPress) {
    const isLongPressRef = useRef(false);

    return {
        onTouchStart() {
            isLongPressRef.current = false;
        },
        // Pressable counts a long press as a tap unless it has this handler.
        onLongPress() {
            isLongPressRef.current = true;
            onLongPress?.();
        },
        // A browser would click whatever is under the finger by then, such as a button of the new sheet.
        onTouchEnd(event) {
            if (isLongPressRef.current && event.cancelable) event.preventDefault();
        },
    };
}
