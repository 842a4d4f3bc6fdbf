import { createHash } from 'node:crypto';
import { subMinutes } from 'date-fns/subMinutes';
import kebabCase from 'lodash/kebabCase';
import mapValues from 'lodash/mapValues';
import { DEVICES_BY_ROOM } from './devices';
import { COMMANDS_BY_SCENE } from './scenes';

export const DEMO_LOCATION = { locationId: '6d61706c-6500-4000-8000-000000000001', name: 'Maple Street' };

// Older than the history that the seed replays, so that those events are in order.
const DEFAULT_STATE_AGE_MIN = 25 * 60;

const ATTRIBUTES_BY_UNIT = {
    '%': ['level', 'shadeLevel', 'battery', 'humidity', 'volume'],
    C: ['temperature', 'heatingSetpoint', 'heatingSetpointRange', 'coolingSetpoint', 'coolingSetpointRange'],
    K: ['colorTemperature', 'colorTemperatureRange'],
    W: ['power'],
    kWh: ['energy'],
    lux: ['illuminance'],
};

/** Returns a UUID that depends only on `parts`. */
export function deriveId(...parts) {
    const digest = createHash('sha256').update(parts.join('/')).digest('hex');
    return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

function findUnit(attribute) {
    return Object.keys(ATTRIBUTES_BY_UNIT).find((unit) => ATTRIBUTES_BY_UNIT[unit].includes(attribute));
}

/** Expands a definition in the format of DEVICES_BY_ROOM into a device of the fake hub. */
export function buildDevice({ category, components, health = 'ONLINE', ...identity }, updatedAt) {
    const timestamp = updatedAt.toISOString();
    const buildState = (value, attribute) => ({ value, unit: findUnit(attribute), timestamp });
    return {
        ...identity,
        name: kebabCase(category),
        manufacturerName: 'SmartThingsCommunity',
        presentationId: deriveId('presentation', category),
        type: 'VIRTUAL',
        restrictionTier: 0,
        allowed: [],
        components: Object.entries(components).map(([id, capabilities]) => ({
            id,
            label: id,
            capabilities: Object.keys(capabilities).map((capability) => ({ id: capability, version: 1 })),
            categories: [{ name: id === 'main' ? category : 'Other', categoryType: 'manufacturer' }],
        })),
        healthState: { state: health, lastUpdatedDate: timestamp },
        status: mapValues(components, (capabilities) =>
            mapValues(capabilities, (values) => mapValues(values, buildState)),
        ),
    };
}

/** Builds a location with the demo rooms, devices and scenes, under ids derived from `locationId`. */
export function buildLocation({ locationId, name }, now) {
    const getDeviceId = (label) => deriveId(locationId, 'device', label);
    const rooms = Object.keys(DEVICES_BY_ROOM).map((roomName) => ({
        roomId: deriveId(locationId, 'room', roomName),
        name: roomName,
    }));
    const devices = rooms.flatMap(({ roomId, name: roomName }) =>
        Object.entries(DEVICES_BY_ROOM[roomName]).map(([label, { stateAgeMin, ...definition }]) =>
            buildDevice(
                { ...definition, deviceId: getDeviceId(label), locationId, roomId, label },
                subMinutes(now, stateAgeMin ?? DEFAULT_STATE_AGE_MIN),
            ),
        ),
    );
    const scenes = Object.entries(COMMANDS_BY_SCENE).map(([sceneName, commands]) => ({
        sceneId: deriveId(locationId, 'scene', sceneName),
        sceneName,
        createdDate: now.getTime(),
        commands: commands.map(([label, capability, command, ...args]) => ({
            deviceId: getDeviceId(label),
            capability,
            command,
            arguments: args,
        })),
    }));
    return { locationId, name, temperatureScale: 'C', rooms, devices, scenes };
}
