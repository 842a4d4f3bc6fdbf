import DateTimePicker from '@react-native-community/datetimepicker';
import { COLORS } from '../../constants/tokens';

/** The iOS date picker. It cannot be empty, so it shows `minimumDate` while `value` is null. */
export default function DateInput({ label, value, minimumDate, onChange }) {
    return (
        <DateTimePicker
            accessibilityLabel={label}
            display="compact"
            themeVariant="dark"
            accentColor={COLORS.textAccent}
            value={value ?? minimumDate}
            minimumDate={minimumDate}
            onValueChange={(_event, date) => onChange(date)}
        />
    );
}
