import { useEffect, useMemo, useState } from 'react';
import { runFeed } from '../../services/media/feed';
import { useMediaStore } from '../../stores/mediaStore';
import { isPermanentFailure } from '../../utils/media/mediaError';
import { isStaticSource } from '../../utils/media/mediaSource';
import { useIsInForeground } from '../useIsInForeground';

const EMPTY_FEED = { frame: null, failure: null, isCurrent: false };

/** Keeps its identity until a field that affects loading changes. Null if there is nothing to load. */
function useFeedSource({ url, uploadedAssetId, format, refreshSec } = {}) {
    return useMemo(
        () => (url || uploadedAssetId ? { url, uploadedAssetId, format, refreshSec } : null),
        [url, uploadedAssetId, format, refreshSec],
    );
}

/**
 * Loads `mediaSource` while `isVisible`, the app is in the foreground and media is not suspended.
 * `frame` outlives a pause or a failure. `isCurrent` is true only while the feed that delivered it is running.
 */
export function useMediaFeed(mediaSource, isVisible = true) {
    const source = useFeedSource(mediaSource);
    const isInForeground = useIsInForeground();
    const isSuspended = useMediaStore((state) => state.isSuspended);
    const [feed, setFeed] = useState({ ...EMPTY_FEED, source });
    if (feed.source !== source) setFeed({ ...EMPTY_FEED, source });

    const isFinished =
        !source ||
        (isStaticSource(source) && feed.frame !== null) ||
        isPermanentFailure(feed.failure?.reason);
    const isRunning = isVisible && isInForeground && !isSuspended && !isFinished;

    useEffect(() => {
        if (!isRunning) return undefined;
        const controller = new AbortController();
        const { signal } = controller;
        const updateFeed = (changes) =>
            setFeed((current) => (current.source === source ? { ...current, ...changes } : current));
        runFeed(source, {
            signal,
            onFrame: (frame) => updateFeed({ frame, failure: null, isCurrent: !signal.aborted }),
            onFailure: (failure) => updateFeed({ failure, isCurrent: false }),
        });
        return () => {
            controller.abort();
            updateFeed({ isCurrent: false });
        };
    }, [source, isRunning]);

    return feed;
}
