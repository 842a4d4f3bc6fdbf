import { useController } from 'react-hook-form';
import Field from './Field';

/** A Field bound to the react-hook-form value `name`. */
export default function FormField({ control, name, ...fieldProps }) {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState,
    } = useController({ control, name });
    return (
        <Field
            ref={ref}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            error={fieldState.error?.message}
            {...fieldProps}
        />
    );
}
