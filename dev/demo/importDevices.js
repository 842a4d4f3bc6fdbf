import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import differenceBy from 'lodash/differenceBy';
import { DEMO_LOCATION, deriveId } from './location';

function readDevices(directory, now) {
    const readJson = (...segments) => JSON.parse(readFileSync(path.join(directory, ...segments), 'utf8'));
    const fileNames = readdirSync(path.join(directory, 'devices')).filter((name) => name.endsWith('.json'));
    const deviceIds = new Set();

    return fileNames.map((fileName) => {
        const description = readJson('devices', fileName).items[0];
        // Anonymized payloads can share a deviceId.
        const deviceId = deviceIds.has(description.deviceId) ? deriveId(fileName) : description.deviceId;
        deviceIds.add(deviceId);

        const status = readJson('status', fileName).components;
        const isOffline = status.main?.healthCheck?.['DeviceWatch-DeviceStatus']?.value === 'offline';
        return {
            ...description,
            deviceId,
            locationId: DEMO_LOCATION.locationId,
            roomId: undefined,
            healthState: { state: isOffline ? 'OFFLINE' : 'ONLINE', lastUpdatedDate: now.toISOString() },
            status,
            isImported: true,
        };
    });
}

/** Makes the demo location's imported devices those of `directory`, or none when it is undefined. */
export function importDevices(hub, directory) {
    const expected = directory ? readDevices(directory, hub.getNow()) : [];
    const actual = hub.getLocation(DEMO_LOCATION.locationId).devices.filter((device) => device.isImported);
    differenceBy(actual, expected, 'deviceId').forEach((device) => hub.removeDevice(device.deviceId));
    differenceBy(expected, actual, 'deviceId').forEach((device) => hub.addDevice(device));
}
