import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { loadDeferredChunk } from './createDeferredComponent.web';
import './global.css';

// Leaves the network and the main thread to the first screen.
const PREFETCH_DELAY_MS = 2000;

/** Gesture handlers need no root view on the web, which keeps that library out of the entry chunk. */
export default function RootView({ children }) {
    useEffect(() => {
        const timeoutId = setTimeout(loadDeferredChunk, PREFETCH_DELAY_MS);
        return () => clearTimeout(timeoutId);
    }, []);

    return <View style={styles.root}>{children}</View>;
}

const styles = StyleSheet.create({
    // Unlike 'hidden', 'clip' does not scroll when an input in an opening sheet takes focus.
    root: { flex: 1, overflow: 'clip' },
});
