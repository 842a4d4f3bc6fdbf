import { useState } from 'react';
import { useMediaSource } from '../../../hooks/media/useMediaSource';
import { confirmDiscard } from '../../../stores/confirmation';
import { isLiveSource } from '../../../utils/media/mediaSource';
import { joinStateText } from '../../../utils/tiles/describeTile';
import { formatCountdown } from '../../../utils/timeFormat';
import ListRow from '../../ListRow';
import Sheet from '../../Sheet';
import MediaTileForm from './MediaTileForm';

function formatSummary(source) {
    if (source.uploadedAssetId) return 'My photo';
    if (isLiveSource(source)) return 'Live camera';
    return joinStateText(
        source.format.toUpperCase(),
        source.refreshSec > 0 && `every ${formatCountdown(source.refreshSec)}`,
    );
}

/** The row of a media tile's settings that opens the Media Tile Form. `onChange` receives `{mediaId}`. */
export default function MediaSourceRow({ tile, onChange }) {
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const [isDirty, setIsDirty] = useState(false);
    const source = useMediaSource(tile.mediaId);
    const isLoaded = Boolean(source) && !source.isUrlOmitted;

    async function handleClose() {
        if (!isDirty || (await confirmDiscard())) setIsSheetOpen(false);
    }

    function handleSaved(changes) {
        setIsSheetOpen(false);
        onChange(changes);
    }

    return (
        <>
            <ListRow
                title="Picture"
                value={source && formatSummary(source)}
                hasChevron
                disabled={!isLoaded}
                onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && isLoaded && (
                <Sheet title="Edit picture" isScrollable={false} isTall onClose={handleClose}>
                    <MediaTileForm source={source} onSaved={handleSaved} onDirtyChange={setIsDirty} />
                </Sheet>
            )}
        </>
    );
}
