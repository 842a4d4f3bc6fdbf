/** The commands that move or resize a tile by one cell, from the keyboard or a screen reader. */
const STEP_COMMANDS = [
    { name: 'moveLeft', label: 'Move left', shortcut: 'arrowleft', field: 'x', delta: -1 },
    { name: 'moveRight', label: 'Move right', shortcut: 'arrowright', field: 'x', delta: 1 },
    { name: 'moveUp', label: 'Move up', shortcut: 'arrowup', field: 'y', delta: -1 },
    { name: 'moveDown', label: 'Move down', shortcut: 'arrowdown', field: 'y', delta: 1 },
    { name: 'decreaseWidth', label: 'Make narrower', shortcut: 'shift+arrowleft', field: 'w', delta: -1 },
    { name: 'increaseWidth', label: 'Make wider', shortcut: 'shift+arrowright', field: 'w', delta: 1 },
    { name: 'decreaseHeight', label: 'Make shorter', shortcut: 'shift+arrowup', field: 'h', delta: -1 },
    { name: 'increaseHeight', label: 'Make taller', shortcut: 'shift+arrowdown', field: 'h', delta: 1 },
];

const COMMANDS_BY_SHORTCUT = {
    ...Object.fromEntries(STEP_COMMANDS.map(({ shortcut, name }) => [shortcut, name])),
    'control+z': 'undo',
    'control+shift+z': 'redo',
    'control+y': 'redo',
    'control+d': 'duplicate',
    delete: 'remove',
    backspace: 'remove',
    escape: 'deselect',
};

export const TILE_ACCESSIBILITY_ACTIONS = [
    ...STEP_COMMANDS.map(({ name, label }) => ({ name, label })),
    { name: 'duplicate', label: 'Duplicate' },
    { name: 'remove', label: 'Remove' },
];

/** Returns the name of the command for a key press, if it has one. Command counts as Control. */
export function getShortcutCommand({ key, altKey, ctrlKey, metaKey, shiftKey }) {
    const keys = [altKey && 'alt', (ctrlKey || metaKey) && 'control', shiftKey && 'shift', key];
    return COMMANDS_BY_SHORTCUT[keys.filter(Boolean).join('+').toLowerCase()];
}

/** Returns the change to the position or size of `tile` that the step command `commandName` makes. */
export function getStepChanges(tile, commandName) {
    const { field, delta } = STEP_COMMANDS.find(({ name }) => name === commandName);
    return { [field]: tile[field] + delta };
}

export function formatPosition({ x, y, w, h }) {
    return `row ${y + 1}, column ${x + 1}, ${w} by ${h}`;
}
