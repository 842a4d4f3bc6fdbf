/** The server keeps attribute names unique within a component, so the capability is not compared. */
export function isSameAttribute(a, b) {
    return a.component === b.component && a.attribute === b.attribute;
}

/** Returns an AttributeState of `device`. Its `value` is null if the device has not reported it. */
export function getAttributeState(device, { component, attribute }) {
    const unknownState = { component, attribute, value: null };
    return device?.lastStatus.find((state) => isSameAttribute(state, unknownState)) ?? unknownState;
}

export function getComponentValues(device, component) {
    const states = device.lastStatus.filter((state) => state.component === component);
    return Object.fromEntries(states.map(({ attribute, value }) => [attribute, value]));
}

/** Returns `device` with `states` merged in. A field that a state omits, such as `unit`, keeps its value. */
export function mergeStates(device, states) {
    if (!device || !states?.length) return device;
    const lastStatus = [...device.lastStatus];
    for (const state of states) {
        const index = lastStatus.findIndex((candidate) => isSameAttribute(candidate, state));
        if (index === -1) lastStatus.push(state);
        else lastStatus[index] = { ...lastStatus[index], ...state };
    }
    return { ...device, lastStatus };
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
