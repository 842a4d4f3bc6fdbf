import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { COLORS } from '../../constants/tokens';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import { triggerHaptic } from '../../services/haptics';
import { getServerTimeMs } from '../../services/serverClock';
import { showToast } from '../../stores/toast';
import { getErrorMessage } from '../../utils/errorMessages';
import { isTransientError } from '../../utils/errors';
import Button from '../Button';
import CodeInput from '../CodeInput';

const CODE_LENGTH = 6;
const RESEND_COOLDOWN_MS = 30_000;

function getCooldownEndMs() {
    return getServerTimeMs() + RESEND_COOLDOWN_MS;
}

/** Takes an emailed code and passes it to `redeemCode` as soon as its last digit is entered. */
export default function EmailCodeForm({ submitLabel, redeemCode, resendCode }) {
    const inputRef = useRef(null);
    const [code, setCode] = useState('');
    const [error, setError] = useState(null);
    const [cooldownEndMs, setCooldownEndMs] = useState(getCooldownEndMs);
    const remainingSec = useRemainingSeconds(cooldownEndMs);

    function clearCode() {
        inputRef.current?.clear();
        inputRef.current?.focus();
        setCode('');
    }

    const redemption = useMutation({
        mutationFn: (enteredCode) => redeemCode(enteredCode),
        onError(redemptionError) {
            triggerHaptic('error');
            setError(redemptionError);
            if (!isTransientError(redemptionError)) clearCode();
        },
    });
    const resend = useMutation({
        mutationFn: () => resendCode(),
        onMutate: () => setError(null),
        onError: (resendError) => setError(resendError),
        onSuccess() {
            clearCode();
            setCooldownEndMs(getCooldownEndMs());
            showToast({ tone: 'success', title: 'New code sent' });
        },
    });

    function handleChangeText(text) {
        setCode(text);
        setError(null);
    }

    return (
        <>
            <CodeInput
                ref={inputRef}
                label="Six-digit code"
                length={CODE_LENGTH}
                error={error && getErrorMessage(error)}
                onChangeText={handleChangeText}
                onFilled={(enteredCode) => redemption.isPending || redemption.mutate(enteredCode)}
            />
            <Button
                label={submitLabel}
                size="large"
                disabled={code.length < CODE_LENGTH}
                isLoading={redemption.isPending}
                onPress={() => redemption.mutate(code)}
            />
            <Button
                label={remainingSec > 0 ? `Send a new code in ${remainingSec} s` : 'Send a new code'}
                variant="plain"
                size="small"
                color={remainingSec > 0 ? COLORS.white : COLORS.textAccent}
                disabled={remainingSec > 0}
                isLoading={resend.isPending}
                onPress={resend.mutate}
            />
        </>
    );
}
