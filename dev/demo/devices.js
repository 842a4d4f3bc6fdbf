const createSwitch = (state) => ({ switch: { switch: state } });
const createDimmer = (state, level) => ({ ...createSwitch(state), switchLevel: { level } });
const createBattery = (battery) => ({ battery: { battery } });
const createContact = (contact) => ({ contactSensor: { contact } });
const createMotion = (motion) => ({ motionSensor: { motion } });
const createTemperature = (temperature) => ({ temperatureMeasurement: { temperature } });
const createHumidity = (humidity) => ({ relativeHumidityMeasurement: { humidity } });
const createMeter = (power, energy) => ({ powerMeter: { power }, energyMeter: { energy } });
const createColorTemperature = (colorTemperature) => ({
    colorTemperature: { colorTemperature, colorTemperatureRange: { minimum: 2200, maximum: 6500 } },
});
const createShade = (windowShade, shadeLevel) => ({
    windowShade: { windowShade, supportedWindowShadeCommands: ['open', 'close', 'pause'] },
    windowShadeLevel: { shadeLevel },
});
const createSpeaker = (playbackStatus, volume) => ({
    mediaPlayback: { playbackStatus, supportedPlaybackCommands: ['play', 'pause', 'stop'] },
    mediaTrackControl: { supportedTrackControlCommands: ['nextTrack', 'previousTrack'] },
    audioVolume: { volume },
    audioMute: { mute: 'unmuted' },
});
const createCoolingSetpoint = (coolingSetpoint, minimum, maximum, step = 1) => ({
    thermostatCoolingSetpoint: { coolingSetpoint, coolingSetpointRange: { minimum, maximum, step } },
});

function defineDevice(category, ...capabilities) {
    return { category, components: { main: Object.assign({}, ...capabilities) } };
}

const supportedThermostatModes = ['off', 'heat', 'cool', 'auto'];
const thermostatFanMode = {
    thermostatFanMode: 'auto',
    supportedThermostatFanModes: ['auto', 'on', 'circulate'],
};

/** Device definitions by room name and label. Values are nested by component, capability and attribute. */
export const DEVICES_BY_ROOM = {
    Kitchen: {
        'Kitchen pendants': defineDevice('Light', createDimmer('on', 72), createColorTemperature(2700)),
        'Coffee maker': defineDevice('SmartPlug', createSwitch('on'), createMeter(860, 41.7)),
        'Kitchen speaker': defineDevice('Speaker', createSpeaker('playing', 30)),
        'Smoke alarm': defineDevice(
            'SmokeDetector',
            { smokeDetector: { smoke: 'clear' } },
            createBattery(91),
        ),
        Refrigerator: {
            category: 'Refrigerator',
            components: {
                main: createContact('closed'),
                cooler: {
                    ...createContact('closed'),
                    ...createTemperature(3),
                    ...createCoolingSetpoint(3, 1, 7),
                },
                freezer: {
                    ...createContact('closed'),
                    ...createTemperature(-18),
                    ...createCoolingSetpoint(-18, -23, -15),
                },
            },
        },
    },
    'Living room': {
        'Floor lamp': defineDevice('Light', createSwitch('off')),
        'TV glow': defineDevice('Light', createDimmer('on', 40), createColorTemperature(4000), {
            colorControl: { hue: 50, saturation: 55 },
        }),
        'Ceiling fan': defineDevice('Fan', createSwitch('off'), { fanSpeed: { fanSpeed: 0 } }),
        'Bay window': defineDevice('Blind', createShade('partially open', 60), createBattery(67)),
        'Patio door': defineDevice(
            'ContactSensor',
            createContact('closed'),
            createTemperature(18.6),
            createBattery(58),
        ),
        Thermostat: defineDevice(
            'Thermostat',
            createTemperature(20.4),
            createHumidity(44),
            createCoolingSetpoint(25, 16, 32, 0.5),
            {
                thermostatMode: { thermostatMode: 'heat', supportedThermostatModes },
                thermostatHeatingSetpoint: {
                    heatingSetpoint: 21.5,
                    heatingSetpointRange: { minimum: 7, maximum: 30, step: 0.5 },
                },
                thermostatOperatingState: { thermostatOperatingState: 'heating' },
                thermostatFanMode,
            },
        ),
    },
    Hallway: {
        'Front door': defineDevice('SmartLock', { lock: { lock: 'locked' } }, createBattery(84)),
        'Hallway motion': defineDevice('MotionSensor', createMotion('inactive'), createBattery(73), {
            illuminanceMeasurement: { illuminance: 38 },
        }),
        'Blue key fob': defineDevice(
            'PresenceSensor',
            { presenceSensor: { presence: 'present' } },
            createBattery(62),
        ),
        'Red key fob': defineDevice(
            'PresenceSensor',
            { presenceSensor: { presence: 'not present' } },
            createBattery(14),
        ),
        'Landing light': defineDevice('Light', createDimmer('on', 55)),
    },
    Bedroom: {
        'Bedside lamp': defineDevice('Light', createDimmer('on', 25), createColorTemperature(2200)),
        'Bedroom blind': defineDevice('Blind', createShade('closed', 0)),
        'Bedroom window': defineDevice('ContactSensor', createContact('closed'), createBattery(88)),
        'Bedroom speaker': defineDevice('Speaker', createSpeaker('paused', 18)),
        'Air conditioner': defineDevice(
            'AirConditioner',
            createSwitch('off'),
            createTemperature(20),
            createCoolingSetpoint(23, 16, 30),
            {
                airConditionerMode: {
                    airConditionerMode: 'cool',
                    supportedAcModes: ['auto', 'cool', 'dry', 'wind', 'heat'],
                },
                airConditionerFanMode: {
                    fanMode: 'auto',
                    supportedAcFanModes: ['auto', 'low', 'medium', 'high', 'turbo'],
                },
            },
        ),
        'Upstairs thermostat': defineDevice('Thermostat', {
            thermostat: {
                temperature: 19.6,
                heatingSetpoint: 19,
                heatingSetpointRange: [7, 30],
                coolingSetpoint: 24,
                coolingSetpointRange: [16, 32],
                thermostatMode: 'auto',
                supportedThermostatModes,
                thermostatOperatingState: 'idle',
                ...thermostatFanMode,
            },
        }),
    },
    Nursery: {
        'Nursery sensor': defineDevice(
            'TempHumiditySensor',
            createTemperature(19.8),
            createHumidity(46),
            createBattery(79),
        ),
        'Night light': defineDevice('Light', createDimmer('on', 10), {
            colorControl: { hue: 8, saturation: 70 },
        }),
        'Nursery camera': defineDevice('Camera', { videoCamera: { camera: 'on', mute: 'unmuted' } }),
    },
    'Guest room': {
        'Guest lamp': defineDevice('Light', createDimmer('on', 80)),
        'Guest blind': defineDevice('Blind', createShade('open', 100)),
        'Towel warmer': defineDevice('SmartPlug', createSwitch('off')),
    },
    Garage: {
        'Garage door': {
            ...defineDevice('GarageDoor', { doorControl: { door: 'open' } }),
            stateAgeMin: 12,
        },
        'Side door': defineDevice('SmartLock', { lock: { lock: 'locked' } }, createBattery(47)),
    },
    Basement: {
        'Leak sensor': defineDevice('LeakSensor', { waterSensor: { water: 'dry' } }, createBattery(95)),
        'CO alarm': defineDevice(
            'SmokeDetector',
            { carbonMonoxideDetector: { carbonMonoxide: 'clear' } },
            createBattery(82),
        ),
        'Home power': defineDevice('CurbPowerMeter', createMeter(1240, 5832.4)),
        'Water softener': defineDevice('Other', { 'acme.saltLevel': { saltLevel: 'normal' } }),
    },
    Garden: {
        'Porch light': defineDevice('Light', createSwitch('on')),
        'Garden water': defineDevice('WaterValve', { valve: { valve: 'closed' } }),
        'Driveway gate': defineDevice('GarageDoor', { garageDoorControl: { door: 'closed' } }),
        'Driveway motion': defineDevice('MotionSensor', createMotion('inactive'), createBattery(66)),
        'Weather station': defineDevice('TempHumiditySensor', createTemperature(6.5), createHumidity(78)),
        'Garden relay': {
            category: 'Switch',
            components: {
                main: createSwitch('on'),
                relay1: createSwitch('on'),
                relay2: createSwitch('off'),
                relay3: createSwitch('off'),
            },
        },
        'Shed heater': {
            ...defineDevice('SmartPlug', createSwitch('on')),
            health: 'OFFLINE',
            stateAgeMin: 120,
        },
    },
};
