import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/tokens';
import SectionLabel from './SectionLabel';

export default function Section({ title, trailing, children }) {
    return (
        <View style={styles.section}>
            <SectionLabel trailing={trailing}>{title}</SectionLabel>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: SPACING.gap },
});
