import { resendInvitation, revokeShare, updateShare } from '../services/api/shares';
import { confirmAction } from '../stores/confirmation';
import { useServerMutation } from './useServerMutation';

const REVOCATION_EFFECTS = {
    active: 'The panel closes on their screens right away.',
    pending: 'The link in their email stops working.',
};

export function useShareActions({ id, inviteeEmail, state }) {
    const update = useServerMutation({
        mutationFn: (body) => updateShare(id, body),
        successTitle: 'Access updated',
        failureTitle: "Couldn't change the access",
    });
    const resend = useServerMutation({
        mutationFn: () => resendInvitation(id),
        successTitle: 'Invitation sent again',
        failureTitle: "Couldn't resend the invitation",
    });
    const revocation = useServerMutation({
        mutationFn: () => revokeShare(id),
        successTitle: 'Access revoked',
        failureTitle: "Couldn't revoke the access",
    });

    async function confirmRevocation() {
        const isConfirmed = await confirmAction({
            title: 'Revoke access?',
            message: `This removes ${inviteeEmail}. ${REVOCATION_EFFECTS[state]}`,
            confirmLabel: 'Revoke access',
            isDestructive: true,
        });
        if (isConfirmed) revocation.mutate();
    }

    return {
        updateShare: update.mutate,
        resendInvitation: resend.mutate,
        confirmRevocation,
        isRevoking: revocation.isPending,
    };
}
