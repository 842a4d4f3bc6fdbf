import { useEffect, useEffectEvent } from 'react';
import { useOverlayStore } from '../../stores/overlays';
import { getShortcutCommand } from '../../utils/editor/commands';

/**
 * Calls `onCommand(name)` for each editor shortcut pressed outside text fields, sliders and sheets.
 * `onCommand` returns whether it handled the command.
 */
export function useEditorShortcuts(onCommand) {
    const handleKeyDown = useEffectEvent((event) => {
        const command = getShortcutCommand(event);
        const hasOverlay = useOverlayStore.getState().overlays.length > 0;
        if (!command || hasOverlay || event.target.closest('input, textarea, [role=slider]')) return;
        if (onCommand(command)) event.preventDefault();
    });

    useEffect(() => {
        const listener = (event) => handleKeyDown(event);
        document.addEventListener('keydown', listener);
        return () => document.removeEventListener('keydown', listener);
    }, []);
}
