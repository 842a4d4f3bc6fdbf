import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import Field from '../../Field';

/** Edits the text field `name` of `schema`, and calls `onSave` with each valid value as it is typed. */
export default function AutosaveField({ name, schema, value, onSave, ...fieldProps }) {
    const [isFocused, setIsFocused] = useState(false);
    const { control, reset } = useForm({
        mode: 'onChange',
        resolver: yupResolver(schema),
        defaultValues: { [name]: value },
    });
    const { field, fieldState } = useController({ control, name });

    // Undo and other editors change `value`, but must not replace text while it is being typed.
    useEffect(() => {
        if (!isFocused) reset({ [name]: value });
    }, [isFocused, name, value, reset]);

    function handleChangeText(text) {
        field.onChange(text);
        const values = { [name]: text };
        if (schema.isValidSync(values)) onSave(schema.cast(values)[name]);
    }

    return (
        <Field
            {...fieldProps}
            value={field.value}
            error={fieldState.error?.message}
            returnKeyType="done"
            onChangeText={handleChangeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
        />
    );
}
