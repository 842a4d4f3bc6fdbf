import { useEffect } from 'react';
import { usePromptTile } from '../../hooks/usePromptTile';
import { useMediaViewerStore } from '../../stores/mediaStore';
import MediaViewer from './MediaViewer';

/** Media tiles pause while the viewer's prompt is open, so it must close with its tile and its panel. */
export default function MediaViewerHost() {
    const { prompt, close } = useMediaViewerStore();
    const tile = usePromptTile({ prompt, close });
    useEffect(() => () => close(false), [close]);

    return tile ? <MediaViewer tile={tile} onClose={() => close(false)} /> : null;
}
