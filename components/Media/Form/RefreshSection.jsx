import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Chip from '../../Chip';
import FormField from '../../FormField';
import Section from '../../Section';

const PRESET_LABELS = {
    0: 'Never',
    5: '5 s',
    30: '30 s',
    60: '1 min',
    300: '5 min',
    900: '15 min',
    3600: '1 h',
};

export default function RefreshSection({ form: { control, values, previewSource, changeValue } }) {
    const [isCustom, setIsCustom] = useState(!(values.refreshSec in PRESET_LABELS));
    const labels = previewSource?.format === 'mjpg' ? { ...PRESET_LABELS, 0: 'Live' } : PRESET_LABELS;

    function handlePreset(seconds) {
        setIsCustom(false);
        changeValue('refreshSec', seconds);
    }

    return (
        <Section title="Refresh">
            <View role="radiogroup" aria-label="Refresh" style={styles.chips}>
                {Object.entries(labels).map(([seconds, label]) => (
                    <Chip
                        key={seconds}
                        role="radio"
                        label={label}
                        isSelected={!isCustom && values.refreshSec === seconds}
                        onPress={() => handlePreset(seconds)}
                        style={styles.chip}
                    />
                ))}
                <Chip
                    role="radio"
                    label="Other"
                    isSelected={isCustom}
                    onPress={() => setIsCustom(true)}
                    style={styles.chip}
                />
            </View>
            {isCustom && (
                <FormField
                    control={control}
                    name="refreshSec"
                    label="Seconds between refreshes"
                    inputMode="numeric"
                    selectTextOnFocus
                />
            )}
        </Section>
    );
}

const styles = StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    chip: { flexGrow: 1, minWidth: '22%', justifyContent: 'center', paddingHorizontal: 8 },
});
