const COMMAND_LABELS = {
    on: 'Turn on',
    off: 'Turn off',
    lock: 'Lock',
    unlock: 'Unlock',
    open: 'Open',
    close: 'Close',
    play: 'Play',
    pause: 'Pause',
};

// A door opener or an electric strike is often a relay that the hub reports as a plain switch.
const DOOR_CATEGORIES = ['Door', 'GarageDoor', 'SmartLock'];

export function getCommandLabel({ command }) {
    return COMMAND_LABELS[command] ?? 'Continue';
}

export function needsConfirmation({ controlType }, device, { command }) {
    if (controlType === 'switch') return DOOR_CATEGORIES.includes(device.category);
    return command === 'unlock' || (command === 'open' && controlType !== 'shade');
}
