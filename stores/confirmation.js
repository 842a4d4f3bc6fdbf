import { createPromptStore } from './createPromptStore';

export const useConfirmationStore = createPromptStore();

/**
 * @param {{title: string, message?: string, confirmLabel: string, cancelLabel?: string,
 *     isDestructive?: boolean, confirmDelayMs?: number}} options
 * @returns {Promise<boolean>} Whether the user confirmed.
 */
export function confirmAction(options) {
    return useConfirmationStore.getState().open(options);
}

export function confirmDiscard() {
    return confirmAction({
        title: 'Discard your changes?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
    });
}
