import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { useTimeout } from '../hooks/useTimeout';
import { reloadOutdatedApp } from '../services/appUpdate';
import { getErrorMessage } from '../utils/errorMessages';
import { NetworkError } from '../utils/errors';
import Button from './Button';
import Dialog from './Dialog';
import ErrorState from './ErrorState';

const RETRY_DELAY_MS = 10_000;

const useChunkStore = create(() => ({ chunk: null }));

/** Resolves to whether the chunk is loaded. Unlike React.lazy, it can be retried after a failure. */
export async function loadDeferredChunk() {
    try {
        useChunkStore.setState({ chunk: await import('./deferred') });
        return true;
    } catch (error) {
        console.warn('load the deferred chunk', error);
        // A server upgrade removes the previous release's chunk.
        await reloadOutdatedApp();
        return false;
    }
}

/** Reports a failed load in a dialog when `onClose` marks an overlay, and in place otherwise. */
function ChunkLoader({ onClose }) {
    const [hasFailed, setHasFailed] = useState(false);
    const handleRetry = () => setHasFailed(false);
    useTimeout(handleRetry, hasFailed ? RETRY_DELAY_MS : 0);

    useEffect(() => {
        if (!hasFailed) loadDeferredChunk().then((isLoaded) => setHasFailed(!isLoaded));
    }, [hasFailed]);

    if (!hasFailed) return null;
    const error = new NetworkError('the deferred chunk did not load');
    if (!onClose) return <ErrorState error={error} onRetry={handleRetry} />;
    return (
        <Dialog title={getErrorMessage(error)} onClose={onClose}>
            <Button label="Try again" onPress={handleRetry} />
            <Button label="Cancel" variant="secondary" onPress={onClose} />
        </Dialog>
    );
}

/** Returns a component that renders deferred.js's `exportName` once that chunk has loaded. */
export function createDeferredComponent(exportName) {
    return function DeferredComponent(props) {
        const chunk = useChunkStore((state) => state.chunk);
        if (!chunk) return <ChunkLoader onClose={props.onClose} />;
        const Component = chunk[exportName];
        return <Component {...props} />;
    };
}
