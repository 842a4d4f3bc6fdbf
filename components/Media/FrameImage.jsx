import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { toDataUri } from '../../utils/media/imageBytes';

const DECODE_TIMEOUT_MS = 2_000;

/**
 * Draws the newest frame. expo-image keeps the previous picture until the next is decoded, but a new source
 * cancels a decode, so frames that arrive meanwhile are skipped. A slow tablet shows fewer frames, not none.
 */
export default function FrameImage({ frame, fit }) {
    const [drawnFrame, setDrawnFrame] = useState(frame);
    const [decodedFrame, setDecodedFrame] = useState(null);
    const isReady =
        decodedFrame === drawnFrame || frame.receivedAtMs - drawnFrame.receivedAtMs > DECODE_TIMEOUT_MS;
    if (frame !== drawnFrame && isReady) setDrawnFrame(frame);
    const source = useMemo(() => ({ uri: toDataUri(drawnFrame.image) }), [drawnFrame]);

    return (
        <Image
            testID="mediaFrame"
            source={source}
            contentFit={fit}
            // A cache would fill with frames that are never shown again, and keep them after a revocation.
            cachePolicy="none"
            accessibilityIgnoresInvertColors
            onLoadEnd={() => setDecodedFrame(drawnFrame)}
            style={StyleSheet.absoluteFill}
        />
    );
}
