import { Image } from 'expo-image';
import { memo, useEffect, useState } from 'react';

import { getIconPath, loadIconPath } from '../../services/icons';

const FALLBACK_ICON_ID = 'shape';
const GLYPH_VIEW_BOX = '0 0 24 24';
const DISC_VIEW_BOX = '-9 -9 42 42';

function useIconPath(iconId) {
    const [loadedIcon, setLoadedIcon] = useState(null);
    const cachedPath = getIconPath(iconId);

    useEffect(() => {
        if (cachedPath) return undefined;
        let isCurrent = true;
        const finishLoad = (path = getIconPath(FALLBACK_ICON_ID)) => {
            if (isCurrent) setLoadedIcon({ iconId, path });
        };
        loadIconPath(iconId).then(finishLoad, () => finishLoad());
        return () => {
            isCurrent = false;
        };
    }, [iconId, cachedPath]);

    return cachedPath ?? (loadedIcon?.iconId === iconId ? loadedIcon.path : '');
}

/** Draws a Material Design icon. With `discColor`, `size` is the diameter of a disc behind the glyph. */
function TileIcon({ iconId, size, color, discColor }) {
    const path = useIconPath(iconId);
    const viewBox = discColor ? DISC_VIEW_BOX : GLYPH_VIEW_BOX;
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}"><path fill="${color}" d="${path}"/></svg>`;
    const discStyle = discColor && { borderRadius: size / 2, backgroundColor: discColor };

    return (
        <Image
            // expo-image on Android decodes every data URI as base64.
            source={{ uri: `data:image/svg+xml;base64,${btoa(svg)}` }}
            style={{ width: size, height: size, ...discStyle }}
            contentFit="contain"
            cachePolicy="memory"
            loading="eager"
            draggable={false}
            accessibilityLabel=""
        />
    );
}

export default memo(TileIcon);
