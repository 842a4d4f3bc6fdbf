import { applyOperation, invertOperation } from './operations';

const MAX_ENTRY_COUNT = 100;

/*
 * The undo and redo stacks hold one entry per user action: `{mergeKey, steps}`, where each step pairs
 * an operation with its inverse.
 */

/** Pushes the entry that undoes `operations`. Consecutive actions with one `mergeKey` share an entry. */
export function pushEntry(stack, draft, operations, mergeKey) {
    const topEntry = stack.at(-1);
    if (mergeKey && topEntry?.mergeKey === mergeKey) {
        const steps = [{ operation: operations[0], inverse: topEntry.steps[0].inverse }];
        return [...stack.slice(0, -1), { mergeKey, steps }];
    }

    const steps = [];
    let currentDraft = draft;
    for (const operation of operations) {
        const inverse = invertOperation(currentDraft, operation);
        if (inverse) steps.push({ operation, inverse });
        currentDraft = applyOperation(currentDraft, operation);
    }
    return steps.length > 0 ? [...stack, { mergeKey, steps }].slice(-MAX_ENTRY_COUNT) : stack;
}

export function getInverseOperations(entry) {
    return entry.steps.map((step) => step.inverse).reverse();
}

/** Removes the step of a refused `operation`, which left nothing to undo. */
export function removeOperation(stack, operation) {
    return stack
        .map((entry) => ({ ...entry, steps: entry.steps.filter((step) => step.operation !== operation) }))
        .filter((entry) => entry.steps.length > 0);
}
