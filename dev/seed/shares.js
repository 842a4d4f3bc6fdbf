import { sharePanel } from '../client/shares';

const PANEL_NAMES_BY_ROLE = { member: ['Downstairs', 'Upstairs', 'Guests'], viewer: ['Security'] };

export async function seedShares(urls, users, panels) {
    for (const [role, panelNames] of Object.entries(PANEL_NAMES_BY_ROLE)) {
        for (const name of panelNames) {
            await sharePanel(urls, {
                owner: users.owner,
                invitee: users[role],
                panelId: panels[name].id,
                role,
            });
        }
    }
}
