import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../constants/tokens';

/** A decorative circle that centers `children`. */
export default function IconDisc({ size = 40, backgroundColor = COLORS.fill, children }) {
    return (
        <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    disc: { borderRadius: RADII.capsule, alignItems: 'center', justifyContent: 'center' },
});
