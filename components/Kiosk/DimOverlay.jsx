import { Pressable, StyleSheet } from 'react-native';
import { COLORS } from '../../constants/tokens';
import { useTimeout } from '../../hooks/useTimeout';
import { finishWaking, wakeScreen } from '../../stores/kioskActions';
import FadeIn from '../FadeIn';
import Overlay from '../Overlays/Overlay';
import DimClock from './DimClock';

// Longer than a double tap, whose second tap would otherwise reach a tile.
const WAKE_GUARD_MS = 700;

/** Covers the screen in black. After waking, it stays for WAKE_GUARD_MS, transparent, to absorb touches. */
export default function DimOverlay({ isDimmed, hasClock }) {
    useTimeout(finishWaking, isDimmed ? 0 : WAKE_GUARD_MS);
    return (
        <Overlay onDismiss={wakeScreen}>
            <Pressable
                role="button"
                aria-label="Wake screen"
                onPressIn={wakeScreen}
                onPress={wakeScreen}
                style={styles.target}
            >
                {isDimmed && <FadeIn style={styles.cover}>{hasClock && <DimClock />}</FadeIn>}
            </Pressable>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    target: { flex: 1 },
    // The cover unmounts during the waking touch, so it must not be that touch's target.
    cover: { flex: 1, backgroundColor: COLORS.black, pointerEvents: 'none' },
});
