import { Pressable, StyleSheet } from 'react-native';
import { COLORS } from '../../constants/tokens';

export default function Backdrop({ onPress }) {
    return (
        <Pressable
            aria-hidden
            tabIndex={-1}
            testID="backdrop"
            onPress={() => onPress()}
            style={styles.backdrop}
        />
    );
}

const styles = StyleSheet.create({
    backdrop: { position: 'absolute', inset: 0, backgroundColor: COLORS.backdrop, cursor: 'auto' },
});
