import { create } from 'zustand';

/** `overlays` holds `{id, content, onDismiss}` entries, bottom first. */
export const useOverlayStore = create(() => ({ overlays: [] }));

/** Adds `overlay` on top, or updates it at its current index. */
export function upsertOverlay(overlay) {
    useOverlayStore.setState(({ overlays }) => ({
        overlays: overlays.some(({ id }) => id === overlay.id)
            ? overlays.map((entry) => (entry.id === overlay.id ? overlay : entry))
            : [...overlays, overlay],
    }));
}

export function removeOverlay(overlayId) {
    useOverlayStore.setState(({ overlays }) => ({ overlays: overlays.filter(({ id }) => id !== overlayId) }));
}
