import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useServerMutation } from '../hooks/useServerMutation';
import { confirmDiscard } from '../stores/confirmation';
import { getErrorMessage } from '../utils/errorMessages';
import { nameFormSchema } from '../utils/formSchemas';
import Button from './Button';
import ErrorText from './ErrorText';
import FormField from './FormField';
import Sheet from './Sheet';

/** Edits `name` and passes `{name}` to `saveName`. It stays open, with the text kept, if that fails. */
export default function RenameSheet({ title, name, saveName, onClose }) {
    const {
        control,
        formState: { isDirty },
        handleSubmit,
    } = useForm({ defaultValues: { name }, resolver: yupResolver(nameFormSchema) });
    const rename = useServerMutation({ mutationFn: saveName, onSuccess: () => onClose() });
    const submitForm = handleSubmit((values) => rename.mutate(values));

    async function handleClose() {
        if (!isDirty || (await confirmDiscard())) onClose();
    }

    return (
        <Sheet
            title={title}
            onClose={handleClose}
            footer={<Button label="Save" isLoading={rename.isPending} onPress={submitForm} />}
        >
            <FormField
                control={control}
                name="name"
                label="Name"
                autoFocus
                selectTextOnFocus
                enterKeyHint="done"
                onSubmitEditing={submitForm}
            />
            <ErrorText>{rename.error && getErrorMessage(rename.error)}</ErrorText>
        </Sheet>
    );
}
