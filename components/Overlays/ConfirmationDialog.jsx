import { useEffect, useState } from 'react';
import Button from '../Button';
import Dialog from '../Dialog';

/** `prompt.confirmDelayMs` keeps the second tap of a double tap from confirming. */
export default function ConfirmationDialog({ prompt, onClose }) {
    const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, confirmDelayMs } = prompt;
    const [canConfirm, setCanConfirm] = useState(!confirmDelayMs);

    useEffect(() => {
        if (canConfirm) return undefined;
        const timeoutId = setTimeout(() => setCanConfirm(true), confirmDelayMs);
        return () => clearTimeout(timeoutId);
    }, [canConfirm, confirmDelayMs]);

    return (
        <Dialog title={title} message={message} onClose={() => onClose(false)}>
            <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'primary'}
                disabled={!canConfirm}
                onPress={() => onClose(true)}
            />
            <Button label={cancelLabel} variant="secondary" onPress={() => onClose(false)} />
        </Dialog>
    );
}
