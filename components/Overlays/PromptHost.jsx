import { useConfirmationStore } from '../../stores/confirmation';
import { useVerificationStore } from '../../stores/verification';
import { createDeferredComponent } from '../createDeferredComponent';
import ConfirmationDialog from './ConfirmationDialog';

const VerificationSheet = createDeferredComponent('VerificationSheet');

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
