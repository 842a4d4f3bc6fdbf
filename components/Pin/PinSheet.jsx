import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import { submitPin, usePinStore } from '../../stores/pinStore';
import PinEntrySheet from './PinEntrySheet';

/** The snapshot's lockout survives a reload. The store's is known first, and covers the daily limit. */
function useLockoutSeconds(tile) {
    const storedLockoutEnd = usePinStore((state) => state.lockoutEndsByTileId[tile.id]);
    const endTimesMs = [tile.pinLockedUntil, storedLockoutEnd].filter(Boolean).map(Date.parse);
    return useRemainingSeconds(Math.max(0, ...endTimesMs));
}

/** Asks for `tile`'s PIN. */
export default function PinSheet({ tile, title = 'Tile PIN', ...sheetProps }) {
    return (
        <PinEntrySheet
            title={title}
            pinLength={tile.pinLength}
            lockoutSeconds={useLockoutSeconds(tile)}
            lockoutMessage="Too many wrong PINs. This tile is locked for now."
            submitPin={(pin) => submitPin(tile.id, pin)}
            {...sheetProps}
        />
    );
}
