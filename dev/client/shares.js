import { createFakesClient } from './fakes';

/** Invites `invitee` and accepts as them, with the token from the emailed link. Returns the active share. */
export async function sharePanel(urls, { owner, invitee, panelId, role }) {
    await owner.api.post('/shares', { panelId, inviteeEmail: invitee.email, role });
    const invitationUrl = await createFakesClient(urls.fakes).mailbox.getLatestInvitationUrl(invitee.email);
    return invitee.api.post('/shares/accept', { token: invitationUrl.split('/').at(-1) });
}
