import { StyleSheet } from 'react-native';
import AppText from '../AppText';

/** The large value or state at the top of a device sheet. */
export default function Readout({ children }) {
    return (
        <AppText
            variant="title"
            maxFontSizeMultiplier={1.3}
            style={[styles.readout, children.length > 10 && styles.readoutLong]}
        >
            {children}
        </AppText>
    );
}

const styles = StyleSheet.create({
    readout: { fontSize: 44, lineHeight: 52, letterSpacing: -1.2, textAlign: 'center' },
    readoutLong: { fontSize: 32, letterSpacing: -0.8 },
});
