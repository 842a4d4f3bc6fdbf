import { useMutation } from '@tanstack/react-query';
import { COLORS } from '../../constants/tokens';
import { sendVerificationCode, verifySession } from '../../services/api/auth';
import { useSessionStore } from '../../stores/session';
import { getErrorMessage } from '../../utils/errorMessages';
import AppText from '../AppText';
import Button from '../Button';
import ErrorText from '../ErrorText';
import Sheet from '../Sheet';
import EmailCodeForm from './EmailCodeForm';

/** Sends the email only on request, so that an accidental tap on a kiosk sends none. */
export default function VerificationSheet({ onVerified, onClose }) {
    const email = useSessionStore((state) => state.user?.email);
    const delivery = useMutation({ mutationFn: sendVerificationCode });

    async function redeemCode(code) {
        await verifySession(code);
        onVerified();
    }

    return (
        <Sheet title="Confirm it's you" subtitle={email} onClose={onClose}>
            {delivery.isSuccess ? (
                <>
                    <AppText color={COLORS.textSecondary}>
                        Enter the code we just emailed you. It works for 10 minutes.
                    </AppText>
                    <EmailCodeForm
                        submitLabel="Confirm"
                        redeemCode={redeemCode}
                        resendCode={sendVerificationCode}
                    />
                </>
            ) : (
                <>
                    <AppText color={COLORS.textSecondary}>
                        To keep your home safe, this step needs a six-digit code from your email.
                    </AppText>
                    <ErrorText>{delivery.error && getErrorMessage(delivery.error)}</ErrorText>
                    <Button
                        label="Email me a code"
                        isLoading={delivery.isPending}
                        onPress={delivery.mutate}
                    />
                </>
            )}
        </Sheet>
    );
}
