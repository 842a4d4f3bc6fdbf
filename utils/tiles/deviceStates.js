export function isSameAttribute(a, b) {
    return a.component === b.component && a.capability === b.capability && a.attribute === b.attribute;
}

/** Returns the AttributeState that `tile` shows. Its `value` is null if the device has not reported it. */
export function getTileState(device, tile) {
    const state = device.lastStatus.find((candidate) => isSameAttribute(candidate, tile));
    return state ?? { attribute: tile.attribute, value: null };
}

/** Returns the values of `tile.component` by attribute name. On a name conflict, `tile.capability` wins. */
export function getComponentValues(device, { component, capability }) {
    const values = {};
    for (const state of device.lastStatus) {
        const isPreferred = state.capability === capability || !(state.attribute in values);
        if (state.component === component && isPreferred) values[state.attribute] = state.value;
    }
    return values;
}

/** Returns the tile's CommandSpec for `command`, or undefined if its device lacks the command. */
export function findCommandSpec(tile, command) {
    return tile.commands?.find((spec) => spec.command === command);
}

/** Returns `{capability, command, arguments}`, or undefined if the tile's device lacks `command`. */
export function createCommand(tile, command, ...commandArguments) {
    const spec = findCommandSpec(tile, command);
    return spec && { capability: spec.capability, command, arguments: commandArguments };
}
