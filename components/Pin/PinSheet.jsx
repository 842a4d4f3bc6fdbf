import { useMutation } from '@tanstack/react-query';
import Timer from 'lucide-react-native/icons/timer';
import { useRef, useState } from 'react';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import { triggerHaptic } from '../../services/haptics';
import { submitPin, usePinStore } from '../../stores/pinStore';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatCountdown } from '../../utils/timeFormat';
import Button from '../Button';
import CodeInput from '../CodeInput';
import EmptyState from '../EmptyState';
import Sheet from '../Sheet';

/** The snapshot's lockout survives a reload. The store's is known first, and covers the daily limit. */
function useLockoutSeconds(tile) {
    const storedLockoutEnd = usePinStore((state) => state.lockoutEndsByTileId[tile.id]);
    const endTimesMs = [tile.pinLockedUntil, storedLockoutEnd].filter(Boolean).map(Date.parse);
    return useRemainingSeconds(Math.max(0, ...endTimesMs));
}

/** Asks for `tile`'s PIN. `actionLabel` names what a correct PIN does, such as "Unlock". */
export default function PinSheet({
    tile,
    title = 'Tile PIN',
    actionLabel = 'Continue',
    onGranted,
    onForgotPin,
    onClose,
}) {
    const inputRef = useRef(null);
    const [pin, setPin] = useState('');
    const lockoutSeconds = useLockoutSeconds(tile);
    const { mutate, isPending, error } = useMutation({
        mutationFn: () => submitPin(tile.id, pin),
        gcTime: 0,
    });
    const isComplete = pin.length === tile.pinLength;

    function handleRejection() {
        triggerHaptic('error');
        setPin('');
        inputRef.current?.clear();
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
                    message="Too many wrong PINs. This tile is locked for now."
                />
            ) : (
                <>
                    <CodeInput
                        ref={inputRef}
                        label="PIN"
                        length={tile.pinLength}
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
