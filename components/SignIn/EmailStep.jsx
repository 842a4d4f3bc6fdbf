import { yupResolver } from '@hookform/resolvers/yup';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { sendSignInCode } from '../../services/api/auth';
import { getErrorMessage } from '../../utils/errorMessages';
import { signInFormSchema } from '../../utils/formSchemas';
import AppText from '../AppText';
import Button from '../Button';
import FormField from '../FormField';
import SignInHeading from './SignInHeading';

export default function EmailStep({ initialEmail, onCodeSent }) {
    const { control, formState, handleSubmit, setError } = useForm({
        defaultValues: { email: initialEmail },
        resolver: yupResolver(signInFormSchema),
    });

    const submitForm = handleSubmit(async ({ email }) => {
        try {
            await sendSignInCode(email);
            onCodeSent(email);
        } catch (error) {
            setError('email', { message: getErrorMessage(error) });
        }
    });

    return (
        <>
            <SignInHeading title="Tilelight">
                {'Your whole home at a glance,\non any wall or phone.'}
            </SignInHeading>
            <FormField
                control={control}
                name="email"
                label="Email address"
                isLabelHidden
                icon={Mail}
                size="large"
                placeholder="you@example.com"
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="send"
                onSubmitEditing={submitForm}
            />
            <Button
                label="Email me a code"
                size="large"
                isLoading={formState.isSubmitting}
                onPress={submitForm}
            />
            <AppText variant="caption" style={styles.hint}>
                No password needed. New here? This creates your free account.
            </AppText>
        </>
    );
}

const styles = StyleSheet.create({
    hint: { alignSelf: 'center', maxWidth: 290, textAlign: 'center' },
});
