import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import Section from './Section';

/** A labeled, wrapping row of chips or cards. */
export default function ChoiceGroup({ label, hint, role = 'group', children }) {
    return (
        <Section title={label}>
            <View role={role} aria-label={label} style={styles.choices}>
                {children}
            </View>
            {hint && <AppText variant="caption">{hint}</AppText>}
        </Section>
    );
}

const styles = StyleSheet.create({
    choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
