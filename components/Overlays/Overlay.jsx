import { useId, useLayoutEffect } from 'react';
import { removeOverlay, upsertOverlay } from '../../stores/overlays';

/**
 * Renders `children` in OverlayHost while mounted. Back and Escape call the top overlay's `onDismiss`.
 * React Native's Modal does not stack on iOS, and shows Android's system bars in kiosk mode.
 */
export default function Overlay({ onDismiss, children }) {
    const id = useId();
    useLayoutEffect(() => upsertOverlay({ id, content: children, onDismiss }), [id, children, onDismiss]);
    useLayoutEffect(() => () => removeOverlay(id), [id]);
    return null;
}
