import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/tokens';
import AppText from './AppText';
import SectionLabel from './SectionLabel';

/** A labeled, wrapping row of chips or cards. */
export default function ChoiceGroup({ label, hint, role = 'group', children }) {
    return (
        <View style={styles.group}>
            <SectionLabel>{label}</SectionLabel>
            <View role={role} aria-label={label} style={styles.choices}>
                {children}
            </View>
            {hint && <AppText variant="caption">{hint}</AppText>}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { gap: SPACING.gap },
    choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
