import { StyleSheet, View } from 'react-native';
import { formatIdentifier } from '../../utils/tiles/valueFormat';
import AppText from '../AppText';
import Chip from '../Chip';

/** A labeled radio group. It draws nothing if the device offers no `choices`. */
export default function ChoiceChips({ label, choices, value, formatChoice = formatIdentifier, onChange }) {
    if (!choices?.length) return null;
    return (
        <View style={styles.group}>
            <AppText variant="section">{label}</AppText>
            <View role="radiogroup" aria-label={label} style={styles.chips}>
                {choices.map((choice) => (
                    <Chip
                        key={choice}
                        role="radio"
                        label={formatChoice(choice)}
                        isSelected={choice === value}
                        onPress={() => onChange(choice)}
                        style={styles.chip}
                    />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    group: { gap: 8 },
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    chip: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 10 },
});
