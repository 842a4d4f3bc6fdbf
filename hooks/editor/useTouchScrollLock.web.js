import { useEffect, useEffectEvent } from 'react';

/** While `isLocked`, keeps the browser from taking over a touch in `viewRef` to scroll or open a menu. */
export function useTouchScrollLock(viewRef, isLocked) {
    const preventWhileLocked = useEffectEvent((event) => {
        if (isLocked && event.cancelable) event.preventDefault();
    });

    useEffect(() => {
        // Browsers decide at touchstart whether a touch can be canceled, so the listener is permanent.
        const controller = new AbortController();
        const options = { passive: false, signal: controller.signal };
        for (const type of ['touchmove', 'contextmenu', 'dragstart']) {
            viewRef.current.addEventListener(type, (event) => preventWhileLocked(event), options);
        }
        return () => controller.abort();
    }, [viewRef]);
}
