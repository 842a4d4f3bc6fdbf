import clamp from 'lodash/clamp';
import round from 'lodash/round';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { triggerHaptic } from '../services/haptics';
import AppText from './AppText';
import IconButton from './IconButton';

export default function Stepper({
    label,
    value,
    min,
    max,
    step = 1,
    formatValue = String,
    disabled = false,
    onChange,
}) {
    function handleStep(delta) {
        triggerHaptic('light');
        // Rounding removes the floating-point error of fractional steps.
        onChange(clamp(round(value + delta, 4), min, max));
    }

    return (
        <View role="group" aria-label={label} style={styles.stepper}>
            <IconButton
                icon={Minus}
                label={`Decrease ${label.toLowerCase()}`}
                disabled={disabled || value <= min}
                onPress={() => handleStep(-step)}
            />
            <AppText variant="label" aria-live="polite" style={styles.value}>
                {formatValue(value)}
            </AppText>
            <IconButton
                icon={Plus}
                label={`Increase ${label.toLowerCase()}`}
                disabled={disabled || value >= max}
                onPress={() => handleStep(step)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center', gap: 4 },
    value: { minWidth: 44, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
