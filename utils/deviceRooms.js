import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

/** Returns list sections in alphabetical order. Devices without a room come last. */
export function groupDevicesByRoom(devices) {
    const rooms = Object.entries(groupBy(devices, ({ roomName }) => roomName ?? ''));
    return sortBy(rooms, [([roomName]) => roomName === '', ([roomName]) => roomName.toLowerCase()]).map(
        ([roomName, data]) => ({ key: `room:${roomName}`, title: roomName || 'No room', data }),
    );
}

export function searchDevices(devices, searchText) {
    const terms = searchText.toLowerCase().split(/\s+/);
    return devices.filter(({ label, roomName = '' }) =>
        terms.every((term) => `${label} ${roomName}`.toLowerCase().includes(term)),
    );
}
