import { create } from 'zustand';
import { onSignOut } from './session';

/** Creates the store of a modal prompt. `open(options)` resolves to the boolean passed to `close`. */
export function createPromptStore() {
    const usePromptStore = create((set, get) => ({
        prompt: null,
        open(options) {
            get().close(false);
            return new Promise((resolve) => set({ prompt: { ...options, resolve } }));
        },
        close(isAccepted) {
            get().prompt?.resolve(isAccepted);
            set({ prompt: null });
        },
    }));
    onSignOut(() => usePromptStore.getState().close(false));
    return usePromptStore;
}
