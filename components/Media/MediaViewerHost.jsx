import { useEffect } from 'react';
import { useMediaViewerStore } from '../../stores/mediaStore';
import { usePanelStore } from '../../stores/panelStore';
import MediaViewer from './MediaViewer';

/** Media tiles pause while the viewer's prompt is open, so it must close with its tile and its panel. */
export default function MediaViewerHost() {
    const { prompt, close } = useMediaViewerStore();
    const tile = usePanelStore((state) => prompt && state.tiles.find(({ id }) => id === prompt.tileId));
    const isTileRemoved = prompt !== null && !tile;

    useEffect(() => {
        if (isTileRemoved) close(false);
        return () => close(false);
    }, [isTileRemoved, close]);

    return tile ? <MediaViewer tile={tile} onClose={() => close(false)} /> : null;
}
