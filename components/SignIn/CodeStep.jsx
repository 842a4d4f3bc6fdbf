import { StyleSheet, Text } from 'react-native';
import { COLORS } from '../../constants/tokens';
import { useDismissKey } from '../../hooks/useDismissKey';
import { createSession, sendSignInCode } from '../../services/api/auth';
import { getDeviceName } from '../../services/deviceName';
import { startSession } from '../../stores/session';
import Button from '../Button';
import EmailCodeForm from './EmailCodeForm';
import SignInHeading from './SignInHeading';

export default function CodeStep({ email, onBack }) {
    useDismissKey(onBack);

    async function redeemCode(code) {
        await startSession(await createSession({ email, code, deviceName: getDeviceName() }));
    }

    return (
        <>
            <SignInHeading title="Check your email" isCompact>
                We sent a code to <Text style={styles.email}>{email}</Text>. It works for 10 minutes.
            </SignInHeading>
            <EmailCodeForm
                submitLabel="Sign in"
                redeemCode={redeemCode}
                resendCode={() => sendSignInCode(email)}
            />
            <Button
                label="Use a different email"
                variant="plain"
                size="small"
                onPress={onBack}
                style={styles.backButton}
            />
        </>
    );
}

const styles = StyleSheet.create({
    email: { color: COLORS.text },
    backButton: { marginTop: -16 },
});
