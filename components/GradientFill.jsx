import { LinearGradient } from 'expo-linear-gradient';
import { Platform, StyleSheet } from 'react-native';
import { RADII } from '../constants/tokens';

const TOP_LEFT = { x: 0, y: 0 };

/** Fills its parent with a horizontal or diagonal gradient. */
export default function GradientFill({ colors, isDiagonal = false, borderRadius = RADII.capsule }) {
    return (
        <LinearGradient
            colors={colors}
            start={TOP_LEFT}
            end={{ x: 1, y: isDiagonal ? 1 : 0 }}
            style={[styles.fill, { borderRadius }]}
        />
    );
}

const styles = StyleSheet.create({
    // On the web, a positioned element would otherwise paint over a sibling SVG icon.
    fill: { position: 'absolute', inset: 0, zIndex: Platform.select({ web: -1 }) },
});
