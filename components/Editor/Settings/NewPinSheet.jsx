import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { RANGES } from '../../../constants/limits';
import { newPinSchema } from '../../../utils/editor/schemas';
import Button from '../../Button';
import FormField from '../../FormField';
import Sheet from '../../Sheet';

const PIN_INPUT_PROPS = {
    inputMode: 'numeric',
    secureTextEntry: true,
    autoComplete: 'off',
    maxLength: RANGES.pinLength.max,
};

export default function NewPinSheet({ subtitle, onSave, onClose }) {
    const { control, handleSubmit } = useForm({
        resolver: yupResolver(newPinSchema),
        defaultValues: { pin: '', confirmation: '' },
    });
    const submitForm = handleSubmit(({ pin }) => {
        onSave(pin);
        onClose();
    });

    return (
        <Sheet
            title="Set a PIN"
            subtitle={subtitle}
            footer={<Button label="Save PIN" size="large" onPress={submitForm} />}
            onClose={onClose}
        >
            <FormField
                {...PIN_INPUT_PROPS}
                control={control}
                name="pin"
                label="New PIN"
                hint={`${RANGES.pinLength.min} to ${RANGES.pinLength.max} digits`}
                autoFocus
            />
            <FormField
                {...PIN_INPUT_PROPS}
                control={control}
                name="confirmation"
                label="Repeat PIN"
                onSubmitEditing={submitForm}
            />
        </Sheet>
    );
}
