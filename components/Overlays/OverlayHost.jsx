import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useDismissKey } from '../../hooks/useDismissKey';
import { useOverlayFocus } from '../../hooks/useOverlayFocus';
import { useOverlayStore } from '../../stores/overlays';

function OverlayLayer({ overlay, isTop }) {
    const layerRef = useOverlayFocus();
    return (
        <View
            ref={layerRef}
            tabIndex={-1}
            aria-hidden={!isTop}
            inert={!isTop}
            onAccessibilityEscape={overlay.onDismiss}
            style={styles.layer}
        >
            {overlay.content}
        </View>
    );
}

/** Stacks every mounted Overlay above `children`. Only the top layer takes focus or is read aloud. */
export default function OverlayHost({ children }) {
    const overlays = useOverlayStore((state) => state.overlays);
    const topOverlay = overlays.at(-1);
    const isCovered = topOverlay !== undefined;
    useDismissKey(topOverlay?.onDismiss);

    return (
        <>
            <View collapsable={false} aria-hidden={isCovered} inert={isCovered} style={styles.fill}>
                {children}
            </View>
            {/* Always mounted: an instance that mounts under an open keyboard receives no event for it. */}
            <KeyboardAvoidingView testID="overlay-host" behavior="padding" style={styles.host}>
                <View style={styles.layers}>
                    {overlays.map((overlay) => (
                        <OverlayLayer key={overlay.id} overlay={overlay} isTop={overlay === topOverlay} />
                    ))}
                </View>
            </KeyboardAvoidingView>
        </>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    host: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
    layers: { flex: 1, pointerEvents: 'box-none' },
    layer: { position: 'absolute', inset: 0 },
});
