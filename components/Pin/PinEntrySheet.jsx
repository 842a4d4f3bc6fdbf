import { useMutation } from '@tanstack/react-query';
import Timer from 'lucide-react-native/icons/timer';
import { useRef, useState } from 'react';
import { useTimeout } from '../../hooks/useTimeout';
import { triggerHaptic } from '../../services/haptics';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatCountdown } from '../../utils/timeFormat';
import Button from '../Button';
import CodeInput from '../CodeInput';
import EmptyState from '../EmptyState';
import Sheet from '../Sheet';

// Typed digits are cleared, so that the next person cannot submit them.
const INPUT_TIMEOUT_MS = 30_000;

/** Passes a PIN to `submitPin`. `actionLabel` names what a correct PIN does, such as "Unlock". */
export default function PinEntrySheet({
    title,
    actionLabel = 'Continue',
    pinLength,
    lockoutSeconds,
    lockoutMessage,
    submitPin,
    onGranted,
    onForgotPin,
    onClose,
}) {
    const inputRef = useRef(null);
    const [pin, setPin] = useState('');
    const { mutate, isPending, error } = useMutation({
        mutationFn: () => submitPin(pin),
        gcTime: 0,
    });
    const isComplete = pin.length === pinLength;

    function clearPin() {
        setPin('');
        inputRef.current?.clear();
    }

    useTimeout(clearPin, pin === '' ? 0 : INPUT_TIMEOUT_MS, pin);

    function handleRejection() {
        triggerHaptic('error');
        clearPin();
        inputRef.current?.focus();
    }

    // Callbacks passed to `mutate` are dropped on unmount, so closing the sheet cancels the action.
    function handleSubmit() {
        if (isComplete && !isPending)
            mutate(undefined, { onSuccess: () => onGranted(), onError: handleRejection });
    }

    return (
        <Sheet title={title} subtitle={`Enter the PIN to ${actionLabel.toLowerCase()}`} onClose={onClose}>
            {lockoutSeconds > 0 ? (
                <EmptyState
                    icon={Timer}
                    title={`Try again in ${formatCountdown(lockoutSeconds)}`}
                    message={lockoutMessage}
                />
            ) : (
                <>
                    <CodeInput
                        ref={inputRef}
                        label="PIN"
                        length={pinLength}
                        isSecure
                        error={error && !error.retryAt ? getErrorMessage(error) : undefined}
                        onChangeText={setPin}
                        onSubmitEditing={handleSubmit}
                    />
                    <Button
                        label={actionLabel}
                        disabled={!isComplete}
                        isLoading={isPending}
                        onPress={handleSubmit}
                    />
                </>
            )}
            {onForgotPin && <Button label="Forgot PIN" variant="plain" size="small" onPress={onForgotPin} />}
        </Sheet>
    );
}
