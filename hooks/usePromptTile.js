import { useEffect } from 'react';
import { usePanelStore } from '../stores/panelStore';

/**
 * Returns the tile that a prompt store's open prompt names. Closes the prompt when that tile is removed or
 * fails `isEligible`, so that undoing the edit does not reopen it.
 */
export function usePromptTile({ prompt, close }, isEligible = () => true) {
    const tile = usePanelStore(
        (state) =>
            prompt &&
            state.tiles.find((candidate) => candidate.id === prompt.tileId && isEligible(candidate)),
    );
    const isTileMissing = prompt !== null && !tile;

    useEffect(() => {
        if (isTileMissing) close(false);
    }, [isTileMissing, close]);

    return tile;
}
