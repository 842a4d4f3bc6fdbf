import { useIsFocused } from 'expo-router';
import { useMediaFeed } from '../../hooks/media/useMediaFeed';
import { useMediaSource } from '../../hooks/media/useMediaSource';
import { useMediaViewerStore } from '../../stores/mediaStore';
import { getMediaNotice } from '../../utils/tiles/mediaStatus';
import StateContent from '../Tiles/StateContent';
import TileText from '../Tiles/TileText';
import MediaNotice from './MediaNotice';
import MediaPicture from './MediaPicture';

const MIN_LABELED_SIDE_PX = 76;
const MIN_NOTICE_SIDE_PX = 170;

function renderNotice(notice, { description, box, colors }) {
    if (box.shortSide < MIN_NOTICE_SIDE_PX) {
        const text = notice.shortText ?? notice.title;
        const iconId = notice.iconId ?? description.iconId;
        return (
            <StateContent
                description={{ ...description, iconId, text, stateText: text }}
                box={box}
                colors={colors}
            />
        );
    }
    const fontSize = Math.min(box.fontSize, box.shortSide / 14);
    return (
        <>
            <MediaNotice notice={notice} fontSize={fontSize} colors={colors} />
            <TileText size={fontSize} color={colors.text} weight="semiBold">
                {description.label}
            </TileText>
        </>
    );
}

/** The inside of a media tile. */
export default function MediaContent({ tile, description, box, colors, isOffScreen = false }) {
    const source = useMediaSource(tile.mediaId);
    const isFocused = useIsFocused();
    // Many cameras serve one client at a time, so tiles yield to the full-screen viewer.
    const isCovered = useMediaViewerStore((state) => state.prompt !== null);
    const feed = useMediaFeed(source, isFocused && !isOffScreen && !isCovered);

    if (!feed.frame) return renderNotice(getMediaNotice(source, feed.failure), { description, box, colors });
    return (
        <MediaPicture
            source={source}
            feed={feed}
            label={box.shortSide >= MIN_LABELED_SIDE_PX && tile.label}
            fontSize={Math.min(box.fontSize, box.shortSide / 6)}
            padding={box.padding}
            radius={box.radius - 1}
            maxBadgeWidth={box.innerWidth}
        />
    );
}
