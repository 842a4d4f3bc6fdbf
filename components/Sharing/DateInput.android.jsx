import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatDay } from '../../utils/dayFormat';
import Button from '../Button';

export default function DateInput({ label, value, minimumDate, onChange }) {
    const text = value ? formatDay(value, minimumDate) : 'Pick a date';

    function openDialog() {
        DateTimePickerAndroid.open({
            value: value ?? minimumDate,
            minimumDate,
            onValueChange: (_event, date) => onChange(date),
        });
    }

    return (
        <Button
            label={text}
            aria-label={`${label}, ${text}`}
            variant="plain"
            size="small"
            onPress={openDialog}
        />
    );
}
