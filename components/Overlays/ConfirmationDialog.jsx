import { useState } from 'react';
import { useTimeout } from '../../hooks/useTimeout';
import Button from '../Button';
import Dialog from '../Dialog';

/** `prompt.confirmDelayMs` keeps the second tap of a double tap from confirming. */
export default function ConfirmationDialog({ prompt, onClose }) {
    const {
        title,
        message,
        confirmLabel,
        cancelLabel = 'Cancel',
        isDestructive,
        confirmDelayMs = 0,
    } = prompt;
    const [canConfirm, setCanConfirm] = useState(!confirmDelayMs);
    useTimeout(() => setCanConfirm(true), confirmDelayMs);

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
