import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

/** Attaches the element that the feed loaded. expo-image would request the URL again, and never close a stream. */
export default function FrameImage({ frame: { image }, fit }) {
    const containerRef = useRef(null);

    useLayoutEffect(() => {
        Object.assign(image.style, { width: '100%', height: '100%', objectFit: fit });
        containerRef.current.replaceChildren(image);
    }, [image, fit]);

    return <View ref={containerRef} testID="mediaFrame" style={styles.container} />;
}

const styles = StyleSheet.create({
    container: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
