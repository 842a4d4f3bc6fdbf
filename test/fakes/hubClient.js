import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pull from 'lodash/pull';
import { computeOperatingState, HUB_COMMANDS } from './hubCommands';

export const HUB_MODES = ['normal', 'delayed', 'unavailable', 'unauthorized', 'dropEvents'];
export const DELAYED_MODE_LATENCY_MS = 3000;
export const TRAVEL_TIME_MS = 1200;

export class HubError extends Error {
    /** @param {'unavailable' | 'unauthorized' | 'notFound' | 'deviceOffline' | 'invalidCommand'} code */
    constructor(code, message) {
        super(message);
        this.code = code;
    }
}

function getComponentValues(device, component) {
    return mapValues(Object.assign({}, ...Object.values(device.status[component])), 'value');
}

/**
 * An in-memory hub. A location is `{locationId, name, rooms, scenes, devices}`. A device is a SmartThings
 * device description with `healthState` and `status[component][capability][attribute]`.
 *
 * The async methods are a client's calls and obey the mode. The others act as the physical devices do.
 */
export class FakeHubClient {
    #listeners = new Set();
    #defaultMode = 'normal';
    #modesByLocationId = new Map();
    #travelTimers = new Map();

    receivedCommands = [];
    executedScenes = [];

    constructor({ locations, getNow = () => new Date() }) {
        this.locations = locations;
        this.getNow = getNow;
    }

    async listLocations() {
        await this.enforceMode();
        return this.locations;
    }

    async readLocation(locationId) {
        await this.enforceMode(locationId);
        return this.getLocation(locationId);
    }

    async listDevices(locationId) {
        return (await this.readLocation(locationId)).devices;
    }

    async sendCommand(deviceId, { component = 'main', capability, command, arguments: args = [] }) {
        const device = this.getDevice(deviceId);
        const request = { component, capability, command, arguments: args };
        this.receivedCommands.push({ locationId: device.locationId, deviceId, ...request });
        await this.enforceMode(device.locationId);
        if (device.healthState.state === 'OFFLINE') {
            throw new HubError('deviceOffline', 'invalid device state');
        }
        this.#applyCommand(device, request);
    }

    async executeScene(locationId, sceneId) {
        const { scenes, devices } = await this.readLocation(locationId);
        const scene = scenes.find((candidate) => candidate.sceneId === sceneId);
        if (!scene) throw new HubError('notFound', `unknown sceneId ${sceneId}`);
        this.executedScenes.push({ locationId, sceneId, sceneName: scene.sceneName });
        for (const { deviceId, ...request } of scene.commands) {
            const device = devices.find((candidate) => candidate.deviceId === deviceId);
            if (device?.healthState.state === 'ONLINE') this.#applyCommand(device, request);
        }
    }

    /** Calls `listener` with each `attribute`, `health` and `lifecycle` event. Returns the unsubscribe function. */
    subscribe(listener) {
        this.#listeners.add(listener);
        return () => this.#listeners.delete(listener);
    }

    async enforceMode(locationId) {
        const mode = this.getMode(locationId);
        if (mode === 'unavailable' || mode === 'unauthorized')
            throw new HubError(mode, `hub mode is ${mode}`);
        if (mode === 'delayed') await new Promise((resolve) => setTimeout(resolve, DELAYED_MODE_LATENCY_MS));
    }

    getMode(locationId) {
        return this.#modesByLocationId.get(locationId) ?? this.#defaultMode;
    }

    /** Sets the mode of one location, or of every location when `locationId` is omitted. */
    setMode(mode, locationId) {
        if (locationId) {
            this.#modesByLocationId.set(this.getLocation(locationId).locationId, mode);
        } else {
            this.#modesByLocationId.clear();
            this.#defaultMode = mode;
        }
    }

    getLocation(locationId) {
        const location = this.locations.find((candidate) => candidate.locationId === locationId);
        if (!location) throw new HubError('notFound', `unknown locationId ${locationId}`);
        return location;
    }

    getDevice(deviceId) {
        const device = this.locations
            .flatMap((location) => location.devices)
            .find((candidate) => candidate.deviceId === deviceId);
        if (!device) throw new HubError('notFound', `unknown deviceId ${deviceId}`);
        return device;
    }

    addDevice(device) {
        this.getLocation(device.locationId).devices.push(device);
        this.#emitEvent(device, { type: 'lifecycle', lifecycle: 'CREATE' });
    }

    renameDevice(deviceId, label) {
        const device = this.getDevice(deviceId);
        device.label = label;
        this.#emitEvent(device, { type: 'lifecycle', lifecycle: 'UPDATE' });
    }

    removeDevice(deviceId) {
        const device = this.getDevice(deviceId);
        pull(this.getLocation(device.locationId).devices, device);
        this.#emitEvent(device, { type: 'lifecycle', lifecycle: 'DELETE' });
    }

    setHealth(deviceId, state) {
        const device = this.getDevice(deviceId);
        device.healthState = { state, lastUpdatedDate: this.getNow().toISOString() };
        this.#emitEvent(device, { type: 'health', status: state });
    }

    setAttribute({
        deviceId,
        component = 'main',
        capability,
        attribute,
        value,
        unit,
        eventTime = this.getNow(),
    }) {
        const device = this.getDevice(deviceId);
        const states = device.status[component]?.[capability];
        if (!states) throw new HubError('notFound', `device ${deviceId} has no ${component}/${capability}`);

        const previous = states[attribute] ?? {};
        // An out-of-order event is still emitted, but the status keeps the newer value.
        const isOutOfOrder = eventTime < new Date(previous.timestamp);
        if (!isOutOfOrder) {
            states[attribute] = { value, unit: unit ?? previous.unit, timestamp: eventTime.toISOString() };
        }
        const stateChange = !isEqual(previous.value, value);
        const event = { componentId: component, capability, attribute, value, unit, stateChange, eventTime };
        this.#emitEvent(device, { type: 'attribute', ...event });
    }

    #applyCommand(device, { component = 'main', capability, command, arguments: [argument] = [] }) {
        const definition = device.status[component]?.[capability] && HUB_COMMANDS[capability]?.[command];
        const commandPath = `${component}/${capability}/${command}`;
        if (!definition) throw new HubError('invalidCommand', `device has no command ${commandPath}`);
        if (definition.argumentSchema?.isValidSync(argument, { strict: true }) === false) {
            throw new HubError(
                'invalidCommand',
                `invalid argument ${JSON.stringify(argument)} for ${commandPath}`,
            );
        }

        const { immediate, afterTravel } = definition.getChanges(
            argument,
            getComponentValues(device, component),
        );
        this.#setValues(device, component, immediate);
        if (capability.startsWith('thermostat')) {
            const thermostatOperatingState = computeOperatingState(getComponentValues(device, component));
            this.#setValues(device, component, { thermostatOperatingState });
        }
        if (afterTravel) this.#startTravel(device, component, afterTravel);
    }

    #startTravel(device, component, finalValues) {
        const timerKey = `${device.deviceId}/${component}`;
        const finishTravel = () => {
            const isRemoved = !this.getLocation(device.locationId).devices.includes(device);
            if (!isRemoved) this.#setValues(device, component, finalValues);
        };
        clearTimeout(this.#travelTimers.get(timerKey));
        this.#travelTimers.set(timerKey, setTimeout(finishTravel, TRAVEL_TIME_MS));
    }

    #setValues({ deviceId, status }, component, values) {
        for (const [attribute, value] of Object.entries(values)) {
            for (const [capability, states] of Object.entries(status[component])) {
                if (!states[attribute]) continue;
                const { unit } = states[attribute];
                this.setAttribute({ deviceId, component, capability, attribute, value, unit });
            }
        }
    }

    #emitEvent({ locationId, deviceId }, fields) {
        const event = { locationId, deviceId, eventTime: this.getNow(), ...fields };
        const notifyListeners = () => this.#listeners.forEach((listener) => listener(event));
        const mode = this.getMode(locationId);
        if (mode === 'normal') notifyListeners();
        if (mode === 'delayed') setTimeout(notifyListeners, DELAYED_MODE_LATENCY_MS);
    }
}
