import { useCallback, useEffect, useMemo } from 'react';
import { createKioskCommands } from '../../stores/kioskActions';
import { useKioskConfig } from '../../stores/kioskStore';
import { subscribeToKioskCommands } from '../../stores/livePanel';
import { useServices } from '../useServices';

/** Accepts commands from the stream and from `window.tilelight`. Returns a function that runs one. */
export function useKioskCommands() {
    const { kioskAdmin } = useServices();
    const { remoteAdmin, jsInterface } = useKioskConfig();
    const commands = useMemo(() => createKioskCommands(kioskAdmin), [kioskAdmin]);

    const runCommand = useCallback(
        async ({ command, panelId }) => {
            try {
                await commands[command](panelId);
            } catch (error) {
                console.warn(`run kiosk command ${command}`, error);
            }
        },
        [commands],
    );

    useEffect(() => {
        if (!remoteAdmin && !jsInterface) return undefined;
        return subscribeToKioskCommands(runCommand);
    }, [jsInterface, remoteAdmin, runCommand]);

    useEffect(() => {
        if (!jsInterface) return undefined;
        globalThis.tilelight = Object.freeze(commands);
        return () => {
            delete globalThis.tilelight;
        };
    }, [commands, jsInterface]);

    return runCommand;
}
