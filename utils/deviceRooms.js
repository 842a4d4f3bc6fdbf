import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { hasEveryWord, normalizeSearchText } from './search';

/** Returns list sections in alphabetical order. Devices without a room come last. */
export function groupDevicesByRoom(devices) {
    const rooms = Object.entries(groupBy(devices, ({ roomName }) => roomName ?? ''));
    return sortBy(rooms, [([roomName]) => roomName === '', ([roomName]) => roomName.toLowerCase()]).map(
        ([roomName, data]) => ({ key: `room:${roomName}`, title: roomName || 'No room', data }),
    );
}

export function searchDevices(devices, searchText) {
    const query = normalizeSearchText(searchText);
    return devices.filter(({ label, roomName = '' }) =>
        hasEveryWord(normalizeSearchText(`${label} ${roomName}`), query),
    );
}
