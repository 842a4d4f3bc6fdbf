import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import { hasEveryWord, normalizeSearchText } from '../search';
import { getAttributeName } from '../tiles/attributes';

export function getRoomNames(devices) {
    return uniq(compact(devices.map((device) => device.roomName))).sort((a, b) => a.localeCompare(b));
}

/** Names the attribute that `option` shows, after its component if that is not the main one. */
export function getOptionName(device, option) {
    const component = device?.components.find(({ id }) => id === option.component);
    return compact([component?.label, getAttributeName(option.attribute)]).join(' · ');
}

/** Returns the devices in `roomName` (null for all) whose name, room or attributes match `query`. */
export function filterDevices(devices, query, roomName) {
    const normalizedQuery = normalizeSearchText(query);
    return devices.filter((device) => {
        if (roomName && device.roomName !== roomName) return false;
        const optionNames = device.tileOptions.map((option) => getOptionName(device, option));
        const text = [device.label, device.roomName, ...optionNames].join(' ');
        return hasEveryWord(normalizeSearchText(text), normalizedQuery);
    });
}
