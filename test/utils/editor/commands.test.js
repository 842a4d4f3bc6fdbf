import { getShortcutCommand } from '../../../utils/editor/commands';

test.each([
    [{ key: 'ArrowLeft' }, 'moveLeft'],
    [{ key: 'ArrowDown', shiftKey: true }, 'increaseHeight'],
    [{ key: 'z', ctrlKey: true }, 'undo'],
    [{ key: 'Z', metaKey: true, shiftKey: true }, 'redo'],
    [{ key: 'ArrowLeft', altKey: true }, undefined],
])('the key press %j is the command %s', (keyPress, expectedCommand) => {
    expect(getShortcutCommand(keyPress)).toBe(expectedCommand);
});
