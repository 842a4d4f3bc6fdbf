import { subHours } from 'date-fns/subHours';
import { createFakesClient } from '../client/fakes';

const HISTORY_HOURS = 24;

// Evenly spaced values, oldest first, as `[deviceLabel, attribute, values]`. The current value follows them.
const SERIES = [
    [
        'Home power',
        'power',
        [520, 410, 380, 640, 720, 560, 610, 1380, 1490, 1120, 830, 940, 1360, 1310, 1180],
    ],
    ['Nursery sensor', 'temperature', [19.9, 19.4, 18.9, 18.6, 18.8, 19.5, 20.1, 20.4, 20.2, 20]],
    ['Nursery sensor', 'humidity', [45, 47, 50, 51, 49, 46, 44, 45]],
    ['Weather station', 'temperature', [5.8, 4.1, 2.6, 1.9, 2.4, 4.8, 7.7, 9.6, 9.9, 8.4]],
    ['Hallway motion', 'motion', ['active', 'inactive', 'active', 'inactive', 'active']],
    ['Front door', 'lock', ['unlocked', 'locked', 'unlocked']],
];

/** Replays a day of hub events, so that charts and activity lists have data. */
export async function seedHistory(urls, location) {
    const hub = createFakesClient(urls.fakes).createHubClient(location.hubLocationId);
    for (const [label, attribute, values] of SERIES) {
        const device = location.devices[label];
        const current = device.lastStatus.find((state) => state.attribute === attribute);
        for (const [index, value] of [...values, current.value].entries()) {
            const eventTime = subHours(location.lastSyncAt, HISTORY_HOURS * (1 - index / values.length));
            await hub.emitEvent(device, { ...current, value, eventTime });
        }
    }
}
