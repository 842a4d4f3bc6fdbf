import { useMemo, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getTileFrame } from '../../utils/gridLayout';

/** Returns the ids of the media tiles above or below the viewport. Scrolling renders only when they change. */
export function useOffScreenMediaIds(tiles, metrics, { offset, viewportLength }) {
    const [joinedIds, setJoinedIds] = useState('');
    const frames = useMemo(
        () =>
            tiles
                .filter(({ kind }) => kind === 'media')
                .map((tile) => ({ id: tile.id, ...getTileFrame(tile, metrics) })),
        [tiles, metrics],
    );

    useAnimatedReaction(
        () =>
            frames
                .filter(
                    ({ top, height }) => top + height < offset.get() || top > offset.get() + viewportLength,
                )
                .map(({ id }) => id)
                .join(),
        (currentIds, previousIds) => {
            if (currentIds !== previousIds) scheduleOnRN(setJoinedIds, currentIds);
        },
        [frames, viewportLength],
    );

    return joinedIds.split(',');
}
