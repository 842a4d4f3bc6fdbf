import { formatCount } from './text';

const SHARED_ROLE_LABELS = { member: 'Can control', viewer: 'View only' };

export function isOwnedPanel(panel) {
    return panel.role === 'owner';
}

/** Groups the user's own panels by location, in the order of `locations`, followed by shared panels. */
export function groupPanels(panels, locations) {
    const ownedPanels = panels.filter(isOwnedPanel);
    // A panel can load before its location does, so both lists contribute ids.
    const locationIds = new Set([
        ...locations.map(({ id }) => id),
        ...ownedPanels.map(({ locationId }) => locationId),
    ]);
    const ownedGroups = [...locationIds].map((key) => {
        const items = ownedPanels.filter(({ locationId }) => locationId === key);
        return {
            key,
            title: items[0]?.locationName,
            location: locations.find(({ id }) => id === key),
            items,
        };
    });
    return [
        ...ownedGroups,
        { key: 'shared', title: 'Shared with me', items: panels.filter((panel) => !isOwnedPanel(panel)) },
    ];
}

export function getPanelCaption(panel) {
    if (!isOwnedPanel(panel)) return SHARED_ROLE_LABELS[panel.role];
    if (panel.shareCount > 0) return `Shared with ${panel.shareCount}`;
    return panel.tileCount > 0 ? formatCount(panel.tileCount, 'tile') : 'No tiles yet';
}

export function getGreeting(hour) {
    if (hour >= 5 && hour < 12) return 'Good morning';
    return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}
