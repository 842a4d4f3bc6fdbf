/** Commands by scene name, each as `[deviceLabel, capability, command, ...arguments]`. */
export const COMMANDS_BY_SCENE = {
    'Movie time': [
        ['Kitchen pendants', 'switchLevel', 'setLevel', 15],
        ['Floor lamp', 'switch', 'off'],
        ['TV glow', 'switchLevel', 'setLevel', 60],
        ['Bay window', 'windowShade', 'close'],
        ['Kitchen speaker', 'mediaPlayback', 'pause'],
    ],
    'Good night': [
        ['Kitchen pendants', 'switch', 'off'],
        ['Floor lamp', 'switch', 'off'],
        ['TV glow', 'switch', 'off'],
        ['Landing light', 'switch', 'off'],
        ['Coffee maker', 'switch', 'off'],
        ['Front door', 'lock', 'lock'],
        ['Garage door', 'doorControl', 'close'],
        ['Thermostat', 'thermostatHeatingSetpoint', 'setHeatingSetpoint', 18],
    ],
    'Good morning': [
        ['Kitchen pendants', 'switchLevel', 'setLevel', 72],
        ['Coffee maker', 'switch', 'on'],
        ['Bedroom blind', 'windowShade', 'open'],
        ['Bay window', 'windowShadeLevel', 'setShadeLevel', 60],
        ['Kitchen speaker', 'mediaPlayback', 'play'],
        ['Thermostat', 'thermostatHeatingSetpoint', 'setHeatingSetpoint', 21.5],
    ],
    'Lock up': [
        ['Front door', 'lock', 'lock'],
        ['Side door', 'lock', 'lock'],
        ['Garage door', 'doorControl', 'close'],
        ['Driveway gate', 'garageDoorControl', 'close'],
        ['Porch light', 'switch', 'on'],
    ],
};
