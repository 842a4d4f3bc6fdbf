import { memo } from 'react';
import { useTileDescription } from '../../hooks/useTileDescription';
import { getTileBox } from '../../utils/tiles/tileLayout';
import TileSurface from './TileSurface';

/** Draws a tile from API objects, with no touch handling and no store. */
function TileFace({ tile, device, scene, palette, width, height, fontScale = 1, isOffScreen }) {
    const description = useTileDescription(tile, { device, scene });
    if (tile.kind === 'spacer') return null;

    const box = getTileBox(width, height, fontScale, tile);
    return (
        <TileSurface
            tile={tile}
            description={description}
            palette={palette}
            box={box}
            isOffScreen={isOffScreen}
        />
    );
}

export default memo(TileFace);
