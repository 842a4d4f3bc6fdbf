import { useMediaStore } from '../../stores/mediaStore';
import { usePanelStore } from '../../stores/panelStore';

export function useMediaSource(mediaId) {
    const panelSource = usePanelStore((state) => state.mediaSourcesById[mediaId]);
    const createdSource = useMediaStore((state) => state.createdSourcesById[mediaId]);
    return panelSource ?? createdSource;
}
