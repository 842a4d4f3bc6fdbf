import { useConfirmationStore } from '../../stores/confirmation';
import { useVerificationStore } from '../../stores/verification';
import Button from '../Button';
import { createDeferredComponent } from '../createDeferredComponent';
import Dialog from '../Dialog';

const VerificationSheet = createDeferredComponent('VerificationSheet');

function ConfirmationDialog({ prompt, onClose }) {
    const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = prompt;
    return (
        <Dialog title={title} message={message} onClose={() => onClose(false)}>
            <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'primary'}
                onPress={() => onClose(true)}
            />
            <Button label={cancelLabel} variant="secondary" onPress={() => onClose(false)} />
        </Dialog>
    );
}

/** Renders the prompts that `confirmAction` and `requestVerification` open. */
export default function PromptHost() {
    const confirmation = useConfirmationStore();
    const verification = useVerificationStore();
    return (
        <>
            {confirmation.prompt && (
                <ConfirmationDialog prompt={confirmation.prompt} onClose={confirmation.close} />
            )}
            {verification.prompt && (
                <VerificationSheet
                    onVerified={() => verification.close(true)}
                    onClose={() => verification.close(false)}
                />
            )}
        </>
    );
}
