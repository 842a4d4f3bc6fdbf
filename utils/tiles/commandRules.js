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

export function getCommandLabel({ command }) {
    return COMMAND_LABELS[command] ?? 'Continue';
}

export function needsConfirmation({ controlType }, { command }) {
    return command === 'unlock' || (command === 'open' && controlType !== 'shade');
}
