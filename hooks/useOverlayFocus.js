import { useEffect, useRef, useState } from 'react';
import { TextInput } from 'react-native';

/** Blurs the input that a new overlay covers. Returns the ref for the overlay's layer. */
export function useOverlayFocus() {
    const [coveredInput] = useState(() => TextInput.State.currentlyFocusedInput());
    useEffect(() => {
        coveredInput?.blur();
    }, [coveredInput]);
    return useRef(null);
}
