import { createFakesClient } from './fakes';
import { waitUntil } from './waitUntil';

// Invitations are mailed by a background job.
const INVITATION_TIMEOUT_MS = 20_000;

/** Invites `invitee` and accepts as them, with the token from the emailed link. Returns the active share. */
export async function sharePanel(urls, { owner, invitee, panelId, role }) {
    const { mailbox } = createFakesClient(urls.fakes);
    const countMessages = async () => (await mailbox.listMessages(invitee.email)).length;
    const previousCount = await countMessages();
    const hasNewMessage = async () => (await countMessages()) > previousCount;

    await owner.api.post('/shares', { panelId, inviteeEmail: invitee.email, role });
    await waitUntil(`the invitation to ${invitee.email}`, INVITATION_TIMEOUT_MS, hasNewMessage);
    const invitationUrl = await mailbox.getLatestInvitationUrl(invitee.email);
    return invitee.api.post('/shares/accept', { token: invitationUrl.split('/').at(-1) });
}
