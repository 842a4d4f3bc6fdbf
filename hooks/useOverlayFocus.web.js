import { useEffect, useRef, useState } from 'react';

/** Moves focus into a new overlay, and back on unmount. Returns the ref for the overlay's layer. */
export function useOverlayFocus() {
    const layerRef = useRef(null);
    const [previousElement] = useState(() => document.activeElement);

    useEffect(() => {
        const layer = layerRef.current;
        if (!layer.contains(document.activeElement)) layer.focus({ preventScroll: true });
        return () => previousElement?.focus({ preventScroll: true });
    }, [previousElement]);

    return layerRef;
}
